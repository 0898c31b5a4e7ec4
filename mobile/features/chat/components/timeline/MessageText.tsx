import { useMemo } from 'react';
import { StyleSheet, Text as Span, View } from 'react-native';
import { showPerson } from '@/components/people/PersonRow';
import { Text } from '@/components/ui';
import { openLink } from '@/lib/open-link';
import { appPathOf, moduleOfPath } from '@/lib/parts/navigation-rules';
import { useParts } from '@/lib/parts/use-parts';
import { useWorkspace } from '@/lib/session/use-workspace';
import { piecesOf, type TextPiece } from '@/lib/text-pieces';
import { radius, space, useTheme } from '@/theme';
import { useNames } from '../../hooks/use-chats';

interface Props {
  text: string;
  mentionIds?: string[];
  isOwn: boolean;
  /** Keeps the end of the last line free for the time. */
  spacer: string;
  onLongPress(): void;
}

/** Only the first link into the app, and only for someone who has that module. */
function AppLinkPreview({ path }: { path: string }) {
  const { colors } = useTheme();
  const LinkPreview = useParts().find(({ id }) => id !== null && id === moduleOfPath(path))?.LinkPreview;
  if (!LinkPreview) return null;
  return (
    <View style={[styles.preview, { backgroundColor: colors.surface }]}>
      <LinkPreview key={path} path={path} />
    </View>
  );
}

export function MessageText({ text, mentionIds, isOwn, spacer, onLongPress }: Props) {
  const workspace = useWorkspace();
  const { serverUrl } = workspace.api;
  const names = useNames(mentionIds);
  const pieces = useMemo(() => piecesOf(text, names), [text, names]);
  const appPath = pieces.map(({ href = '' }) => appPathOf(href, serverUrl)).find(Boolean);

  function open({ href = '', mentionId }: TextPiece): void {
    if (mentionId) showPerson(workspace, workspace.people.byId.getState()[mentionId]!);
    else openLink(href, serverUrl);
  }

  return (
    <>
      {appPath && <AppLinkPreview path={appPath} />}
      <Text variant="message" ink={isOwn ? 'onAccent' : 'text'}>
        {pieces.map((piece, index) =>
          piece.href || piece.mentionId ? (
            <Span
              key={index}
              role="link"
              onPress={() => open(piece)}
              onLongPress={onLongPress}
              style={piece.href ? styles.link : styles.mention}
            >
              {piece.text}
            </Span>
          ) : (
            piece.text
          ),
        )}
        {spacer}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  mention: { fontWeight: '700' },
  preview: { minWidth: 220, marginHorizontal: -space.sm, marginBottom: space.xs, borderRadius: radius.row },
});
