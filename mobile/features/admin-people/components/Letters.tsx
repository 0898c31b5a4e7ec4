import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { limits } from '@contract/limits';
import { goBack, useLeaveGuard } from '@/components/layout';
import { Button, Card, Column, confirm, IconButton, Notice, Row, Text } from '@/components/ui';
import { commonT } from '@/lib/i18n/locales';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { showError, showSuccess } from '@/lib/toast';
import { printPage } from '@/services/files/print-page';
import { t, useT } from '../locales';
import { lettersPage, type Login } from '../logic/letters';

// A print dialog becomes very slow with more pages.
const lettersPerPrint = 200;

const isLoopback = (url: string) => /\/\/(localhost|127\.0\.0\.1|\[::1\])(:|$)/.test(url);

export const confirmUnprinted = () =>
  confirm({
    icon: 'print-outline',
    title: t('leaveLettersTitle'),
    message: t('leaveLettersMessage'),
    confirmLabel: t('leave'),
    danger: true,
  });

function Detail({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="none" style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="caption" ink="secondary">
        {label}
      </Text>
      <Text variant="subheading" selectable>
        {value}
      </Text>
    </Column>
  );
}

/** Freshly issued passwords. They exist only here, so leaving asks until they are printed or copied. */
export function Letters({ logins }: { logins: Login[] }) {
  const t = useT();
  const { api } = useWorkspace();
  const { company } = useMe();
  const [handedOut, setHandedOut] = useState<number[]>([]);
  const starts = Array.from(
    { length: Math.ceil(logins.length / lettersPerPrint) },
    (_, index) => index * lettersPerPrint,
  );
  const only = logins.length === 1 ? logins[0] : undefined;
  const allowLeaving = useLeaveGuard(
    starts.some((start) => !handedOut.includes(start)),
    confirmUnprinted,
  );
  const print = useMutation({
    mutationFn: async (start: number) =>
      printPage(await lettersPage(logins.slice(start, start + lettersPerPrint), company, api.serverUrl)),
    onSuccess: (isPrinted, start) => isPrinted && setHandedOut([...handedOut, start]),
    onError: showError,
  });

  async function copy(password: string) {
    if (!(await setStringAsync(password))) return;
    setHandedOut([0]);
    showSuccess(commonT('copied'));
  }

  function finish() {
    // One password is on the screen, and may have been read out or written down.
    if (only) allowLeaving();
    goBack();
  }

  const labelOf = (start: number) =>
    starts.length === 1
      ? t('printLetters', { count: logins.length })
      : t('printRange', { from: start + 1, to: Math.min(logins.length, start + lettersPerPrint) });

  return (
    <>
      {only && (
        <Card>
          <Text variant="title">{only.user.displayName}</Text>
          <Detail label={t('companyCode')} value={company.code} />
          <Detail label={t('field.username')} value={only.user.username} />
          <Row>
            <Detail label={t('issuedPassword')} value={only.password} />
            <IconButton icon="copy-outline" label={commonT('copy')} onPress={() => copy(only.password)} />
          </Row>
        </Card>
      )}
      <Notice
        tone="warning"
        icon="key-outline"
        text={t('shownOnce', { count: logins.length, days: limits.issuedPasswordDays })}
      />
      {isLoopback(api.serverUrl) && <Notice text={t('localAddress', { address: api.serverUrl })} />}
      {starts.map((start) => (
        <Button
          key={start}
          kind={handedOut.includes(start) ? 'tinted' : 'accent'}
          icon={handedOut.includes(start) ? 'checkmark' : 'print-outline'}
          label={labelOf(start)}
          busy={print.isPending && print.variables === start}
          onPress={() => print.mutate(start)}
        />
      ))}
      <Button kind="outline" label={commonT('done')} onPress={finish} />
    </>
  );
}
