import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Notice } from '@/components/ui';
import { useWorkspace } from '@/lib/session/use-workspace';
import { space, themedStyles } from '@/theme';
import { useT } from '../../locales';
import type { ChatOutline } from '../../logic/outline';
import { deleteChat } from '../chat-actions';
import type { ComposerHandle } from '../sheets/message-menu';
import { Composer } from './Composer';

/** The composer, or why there is none. */
export function ComposerBar({ chat, ref }: { chat: ChatOutline; ref: Ref<ComposerHandle> }) {
  const t = useT();
  const styles = useStyles();
  const workspace = useWorkspace();
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom + space.sm }]}>
      {chat.readOnlyReason ? (
        <Notice tone="neutral" icon="lock-closed-outline" text={t(`refusal.${chat.readOnlyReason}`)} />
      ) : (
        <Composer chat={chat} ref={ref} />
      )}
      {chat.canDelete && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('deleteChat')}
          onPress={() => deleteChat(workspace, chat)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
