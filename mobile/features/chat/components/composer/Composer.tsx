import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { Person } from '@contract/core/people';
import { chatLimits } from '@contract/modules/chat/limits';
import { isTextTooLong } from '@contract/modules/chat/message';
import { chatOptionsSchema } from '@contract/modules/chat/options';
import { Column, Glass, IconButton, Notice, Row, Text } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { useModuleOptions, useWorkspace } from '@/lib/session/use-workspace';
import { space, themedStyles, touchTarget, typeScale, useTheme } from '@/theme';
import { useComposing } from '../../hooks/use-composing';
import { useT } from '../../locales';
import { typedMentionOf, withMention } from '../../logic/mentions';
import type { ChatOutline } from '../../logic/outline';
import { sendFile } from '../../logic/send-draft';
import { VoiceComposer } from '../../voice';
import type { ComposerHandle } from '../sheets/message-menu';
import { sendPhotos } from '../sheets/PhotoSheet';
import { QuoteBlock } from '../timeline/QuoteBlock';
import { MentionList } from './MentionList';
import { useCursor } from './use-cursor';
import { useKeyboardHabits } from './use-keyboard-habits';

/** The microphone takes the send button's place only after the second tap of a double tap has passed. */
const doubleTapMs = 400;

export function Composer({ chat, ref }: { chat: ChatOutline; ref: Ref<ComposerHandle> }) {
  const [t, common] = [useT(), useCommonT()];
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const workspace = useWorkspace();
  const options = useModuleOptions('chat', chatOptionsSchema);
  const { draft, isEditing, subject, change, ...composing } = useComposing(chat.id);
  const input = useRef<TextInput>(null);
  const [hasJustSent, setJustSent] = useState(false);
  const isTooLong = isTextTooLong(draft.text.trim());
  const canSend = draft.text.trim() !== '' && !isTooLong;
  const cursor = useCursor(draft.text);
  const hasMentions = chat.type === 'group';
  const typedMention = hasMentions ? typedMentionOf(draft.text, cursor.position) : undefined;
  const showMicrophone = options.voice && draft.text.trim() === '' && !isEditing && !hasJustSent;

  function send(): void {
    if (!canSend) return;
    composing.submit();
    setJustSent(true);
  }
  const habits = useKeyboardHabits(input, draft.text, send);

  function mention(person: Pick<Person, 'id' | 'displayName'>): void {
    const completed = withMention(draft, cursor.position, person);
    change(completed.draft);
    cursor.moveTo(completed.cursor);
  }

  useImperativeHandle(ref, () => ({ reply: composing.reply, edit: composing.edit }));

  useEffect(() => {
    const timer = hasJustSent ? setTimeout(() => setJustSent(false), doubleTapMs) : undefined;
    return () => clearTimeout(timer);
  }, [hasJustSent]);

  // A moment later, since the menu hands the focus back as it closes.
  const subjectId = subject?.id;
  useEffect(() => {
    const timer = subjectId ? setTimeout(() => input.current?.focus()) : undefined;
    return () => clearTimeout(timer);
  }, [subjectId, isEditing]);

  return (
    <Column gap="sm">
      {typedMention !== undefined && (
        <View {...habits.keepsFocus}>
          <MentionList chat={chat} typed={typedMention} onPick={mention} />
        </View>
      )}
      {subject && (
        <Row gap="sm">
          <Column gap="xs" grow>
            <Text variant="eyebrow" ink="accent">
              {t(isEditing ? 'editing' : 'replying')}
            </Text>
            <QuoteBlock quoted={subject} />
          </Column>
          <IconButton icon="close" ink="secondary" label={common('cancel')} onPress={composing.dropSubject} />
        </Row>
      )}
      {isTooLong && <Notice tone="danger" text={t('refusal.message-too-long', { max: chatLimits.textLength })} />}
      <VoiceComposer
        chatId={chat.id}
        showMicrophone={showMicrophone}
        onSend={({ file, durationMs, waveform }) =>
          sendFile(workspace, { chatId: chat.id, kind: 'voice', durationMs, waveform }, file)
        }
      >
        <Glass strength="low" style={styles.field}>
          <TextInput
            ref={input}
            multiline
            aria-label={t('message')}
            placeholder={t('message')}
            placeholderTextColor={colors.secondary}
            keyboardAppearance={scheme}
            value={draft.text}
            onChangeText={(text) => change({ ...draft, text })}
            style={styles.input}
            {...habits.input}
            {...(hasMentions && cursor.input)}
          />
          {options.photos && !isEditing && (
            <View style={styles.attach}>
              <IconButton
                icon="camera-outline"
                ink="secondary"
                label={common('addPhoto')}
                onPress={() => sendPhotos(chat.id)}
              />
            </View>
          )}
        </Glass>
        {!showMicrophone && (
          <View {...habits.keepsFocus}>
            <IconButton
              kind="accent"
              icon={isEditing ? 'checkmark' : 'send'}
              label={common(isEditing ? 'save' : 'send')}
              disabled={!canSend}
              onPress={send}
            />
          </View>
        )}
      </VoiceComposer>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    ...typeScale.message,
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget - 2,
    maxHeight: 110,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.text,
  },
  attach: { marginVertical: -1, marginLeft: -space.md },
}));
