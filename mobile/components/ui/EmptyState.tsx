import type { ReactNode } from 'react';
import type { IconName } from '@/lib/icon-name';
import { radius, space, useTheme, type Tone } from '@/theme';
import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  caption?: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({ icon, title, caption, tone, action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      style={{
        padding: space.xl,
        borderRadius: radius.card,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.divider,
      }}
    >
      <IconTile icon={icon} tone={tone} size={52} round />
      <Column gap="xs" style={{ alignSelf: 'stretch' }}>
        <Text variant="rowTitle" centered>
          {title}
        </Text>
        {caption && (
          <Text ink="secondary" centered>
            {caption}
          </Text>
        )}
      </Column>
      {action}
    </Column>
  );
}
