import type { GroupSummary } from '@contract/core/groups';
import type { FieldChange, HistoryEntry } from '@contract/core/history';
import { isLanguage, languageNames } from '@/lib/i18n/languages';
import { commonT } from '@/lib/i18n/locales';
import type { IconName } from '@/lib/icon-name';
import { moduleById } from '@/lib/parts/registry';
import type { Tone } from '@/theme';
import { t } from '../locales';

const coreIcons: Record<string, IconName> = {
  module: 'grid-outline',
  company: 'business-outline',
  user: 'person-outline',
  group: 'people-outline',
};
const namesShown = 12;

/** Modules record actions of their own. One without a text here still reads as words. */
function word(key: `${'area' | 'verb' | 'field'}.${string}`): string {
  const plain = key.replace(/^\w+\./, '').replaceAll('-', ' ');
  return t(key as 'area.user', { defaultValue: plain.charAt(0).toUpperCase() + plain.slice(1) });
}

const titleOf = (moduleId: string) => moduleById(moduleId)?.title() ?? moduleId;

export function describeEntry({ action, subject, isUndo }: HistoryEntry): {
  icon: IconName;
  tone: Tone;
  title: string;
  what: string;
} {
  const [area = '', verb = ''] = action.split('.');
  const module = moduleById(area === 'module' ? subject : area) ?? moduleById(`${area}s`);
  const what = `${moduleById(area)?.title() ?? word(`area.${area}`)} · ${word(`verb.${isUndo ? 'undone' : verb}`)}`;
  const title = area === 'module' ? titleOf(subject) || t('order') : subject;
  return {
    icon: module?.icon ?? coreIcons[area] ?? 'create-outline',
    tone: module?.tone ?? 'neutral',
    title: title || what,
    what: title && what,
  };
}

const shortList = (names: string[]) =>
  names.slice(0, namesShown).join(', ') + (names.length > namesShown ? `, +${names.length - namesShown}` : '');

/** One line, such as "Photos: On → Off". */
export function describeChange({ field, before, after }: FieldChange, subject: string, groups: GroupSummary[]): string {
  const [name = '', key = ''] = field.split('.');
  const option = name === 'options' ? moduleById(subject)?.options?.describe(key) : undefined;
  const languageName = (code: string) => (isLanguage(code) ? languageNames[code] : code);

  function show(value: FieldChange['after']): string {
    if (typeof value === 'boolean') return t(value ? 'on' : 'off');
    if (Array.isArray(value)) {
      if (value.length === 0) return name === 'targetGroupIds' ? commonT('everyone') : '–';
      return shortList(value.map((id) => groups.find((group) => group.id === id)?.name ?? t('deletedGroup')));
    }
    if (!value) return name === 'labels' || name === 'accentColor' ? t('standard') : '–';
    return /language$/i.test(name) ? languageName(value) : (option?.values?.[value] ?? value);
  }

  if (name === 'order') return (after as string[]).map(titleOf).join(', ');
  if (name === 'logoKey') return t(after ? 'logoSet' : 'logoRemoved');
  if (name === 'created' || name === 'updated') return `${word(`field.${name}`)}: ${show(after)}`;
  if (name === 'members') {
    const sides = [
      ['joined', after],
      ['left', before],
    ] as ['joined' | 'left', string[]][];
    return sides
      .flatMap(([side, names]) => (names.length > 0 ? t(`members.${side}`, { names: shortList(names) }) : []))
      .join('\n');
  }
  const label =
    name === 'labels' ? `${commonT('name')} (${languageName(key)})` : (option?.title ?? word(`field.${key || name}`));
  return `${label}: ${show(before)} → ${show(after)}`;
}
