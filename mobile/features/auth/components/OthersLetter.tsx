import { useEffect } from 'react';
import { confirmSignOut } from '@/components/confirm-sign-out';
import { Button, ButtonRow, Card, Text } from '@/components/ui';
import { commonT } from '@/lib/i18n/locales';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { setLetter, useLetter } from '../logic/letter';

/** A letter was opened on a device where someone else is signed in. */
export function OthersLetter() {
  const t = useT();
  const workspace = useWorkspace();
  const { user, company } = useMe();
  const { credentials } = useLetter();
  const isOwn = credentials?.username === user.username && credentials.companyCode === company.code;
  useEffect(() => {
    if (isOwn) setLetter();
  }, [isOwn]);

  if (!credentials || isOwn) return null;
  return (
    <Card>
      <Text>{t('othersLetter', { username: credentials.username, name: user.displayName })}</Text>
      <ButtonRow>
        <Button grow kind="outline" label={commonT('cancel')} onPress={() => setLetter()} />
        <Button grow label={commonT('signOut')} onPress={() => confirmSignOut(workspace)} />
      </ButtonRow>
    </Card>
  );
}
