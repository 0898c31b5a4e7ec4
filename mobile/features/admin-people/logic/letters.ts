import { renderSVG } from 'uqr';
import type { Company } from '@contract/core/companies';
import type { User } from '@contract/core/people';
import { limits } from '@contract/limits';
import { accessLinkOf } from '@/lib/access-link';
import { i18n } from '@/lib/i18n/define-texts';
import { isLanguage } from '@/lib/i18n/languages';
import { t } from '../locales';

export interface Login {
  user: Pick<User, 'displayName' | 'username' | 'department' | 'language'>;
  password: string;
}

const escaped = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const style = `
  @page { size: A4; margin: 20mm }
  body { margin: 0; font: 12pt/1.45 system-ui, sans-serif; overflow-wrap: anywhere }
  section + section { break-before: page }
  header { display: flex; justify-content: space-between; gap: 10mm; padding-bottom: 4mm; border-bottom: 1pt solid }
  header span { text-align: right }
  h1 { margin: 12mm 0 4mm; font-size: 22pt; line-height: 1.2 }
  .access { display: flex; gap: 8mm; align-items: center; margin: 8mm 0; padding: 6mm; border: 1pt solid; border-radius: 4mm }
  svg { flex: none; width: 56mm; height: 56mm; shape-rendering: crispEdges }
  dl { margin: 0 }
  dt { font-size: 9pt }
  dd { margin: 0 0 2.5mm; font: bold 14pt/1.2 ui-monospace, monospace }
  li { margin-bottom: 2mm }`;

const languageOf = ({ user }: Login, company: Company) =>
  [user.language, company.defaultLanguage].find(isLanguage) ?? 'en';

function letterOf(login: Login, company: Company, serverUrl: string): string {
  const { user, password } = login;
  const lng = languageOf(login, company);
  const values = {
    lng,
    name: user.displayName,
    company: company.name,
    days: limits.issuedPasswordDays,
    min: limits.passwordMinLength,
  };
  const say = (key: Parameters<typeof t>[0]) => escaped(t(key, values));
  const link = accessLinkOf(serverUrl, { companyCode: company.code, username: user.username, password });
  const details = [
    [say('serverAddress'), serverUrl],
    [say('companyCode'), company.code],
    [say('field.username'), user.username],
    [say('issuedPassword'), password],
  ] as const;

  return `<section lang="${lng}">
    <header><b>${escaped(company.name)}</b><span>${escaped(user.displayName)}<br>${escaped(user.department)}</span></header>
    <h1>${say('letter.title')}</h1>
    <p>${say('letter.greeting')}</p>
    <p>${say('letter.intro')}</p>
    <div class="access">
      ${renderSVG(link, { ecc: 'M', border: 4 })}
      <dl>${details.map(([label, value]) => `<dt>${label}</dt><dd>${escaped(value)}</dd>`).join('')}</dl>
    </div>
    <ol><li>${say('letter.scan')}</li><li>${say('letter.signIn')}</li><li>${say('letter.choose')}</li></ol>
    <p>${say('letter.keepSafe')}</p>
  </section>`;
}

/** One page for each person, in their language or else the company's. */
export async function lettersPage(logins: Login[], company: Company, serverUrl: string): Promise<string> {
  await i18n.loadLanguages([...new Set(logins.map((login) => languageOf(login, company)))]);
  const letters = logins.map((login) => letterOf(login, company, serverUrl));
  return `<!doctype html><html><head><meta charset="utf-8"><title>${escaped(t('letters'))}</title><style>${style}</style></head><body>${letters.join('')}</body></html>`;
}
