import { View } from 'react-native';
import type { StoredNotification } from '@contract/core/notifications';
import { Column, ListRow, RowGroup, Text } from '@/components/ui';
import { formatWhen } from '@/lib/i18n/format';
import { moduleById } from '@/lib/parts/registry';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { radius, space, useTheme } from '@/theme';
import { useT } from '../locales';
import { describe } from '../logic/describe';
import { openNotification } from '../taps';

export function NotificationRow({ notification }: { notification: StoredNotification }) {
  const t = useT();
  const { tones } = useTheme();
  const workspace = useWorkspace();
  const { id, module, readAt, createdAt } = notification;
  const { title, body, href } = describe(notification, useMe());
  const { icon, tone } = moduleById(module) ?? ({ icon: 'key-outline', tone: 'warning' } as const);
  const when = formatWhen(createdAt);

  return (
    <RowGroup>
      <ListRow
        icon={icon}
        tone={tone}
        title={
          readAt ? (
            <Text variant="message" style={{ fontWeight: '400' }}>
              {title}
            </Text>
          ) : (
            title
          )
        }
        subtitle={body}
        aria-label={[!readAt && t('unread'), title, body, when].filter(Boolean).join(', ')}
        onPress={() => openNotification(workspace, { href, module, subject: { storedId: id } })}
        trailing={
          <Column gap="sm" align="flex-end" style={{ alignSelf: 'stretch', paddingTop: space.xs }}>
            <Text variant="caption" ink={readAt ? 'secondary' : 'accent'} maxFontSizeMultiplier={1.2}>
              {when}
            </Text>
            {!readAt && (
              <View style={{ width: 10, height: 10, borderRadius: radius.pill, backgroundColor: tones.accent.text }} />
            )}
          </Column>
        }
      />
    </RowGroup>
  );
}
