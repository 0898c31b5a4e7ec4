import { useStore } from 'zustand';
import { Button, Column, Glass, IconTile, Row, Text } from '@/components/ui';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { radius, space, useTheme } from '@/theme';
import { useT } from '../locales';
import { describe } from '../logic/describe';
import { inboxOf } from '../logic/inbox';

/** It does not scroll, so its button must stay on a small screen. */
const mostScale = 1.3;

/** A reset lets someone else sign in as this person, so it stays on every screen until they have confirmed it. */
export function AccountNotice() {
  const t = useT();
  const { tones } = useTheme();
  const workspace = useWorkspace();
  const inbox = inboxOf(workspace);
  const notice = useStore(inbox.state, ({ unread }) => unread.find(({ module }) => module === null));
  if (!notice) return null;

  const { title, body } = describe(notice, workspace.me.getState());
  return (
    <Glass strength="high" corner={radius.row} style={{ padding: space.md, borderColor: tones.warning.text }}>
      <Row align="flex-start">
        <IconTile icon="key-outline" tone="warning" />
        <Column gap="sm" align="flex-start" grow>
          <Column role="alert" gap="none">
            <Text variant="rowTitle" maxFontSizeMultiplier={mostScale}>
              {title}
            </Text>
            <Text ink="secondary" maxFontSizeMultiplier={mostScale}>
              {body}
            </Text>
          </Column>
          <Button kind="outline" label={t('understood')} onPress={() => inbox.markRead([notice.id]).catch(showError)} />
        </Column>
      </Row>
    </Glass>
  );
}
