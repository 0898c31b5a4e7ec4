import { memo } from 'react';
import { IconTile } from '@/components/ui';
import type { IconName } from '@/lib/icon-name';
import type { Tone } from '@/theme';

const looks: [type: RegExp, icon: IconName, tone: Tone][] = [
  [/pdf/, 'document-text', 'danger'],
  [/word|opendocument\.text|rtf/, 'reader', 'indigo'],
  [/sheet|excel|csv/, 'grid', 'success'],
  [/presentation|powerpoint/, 'easel', 'warning'],
  [/^image/, 'image', 'pink'],
  [/^audio/, 'musical-notes', 'purple'],
  [/^video/, 'videocam', 'purple'],
  [/^text/, 'list', 'cyan'],
  [/zip|compressed/, 'archive', 'neutral'],
];

export const FileIcon = memo(function FileIcon({ mimeType, size }: { mimeType: string; size?: number }) {
  const [, icon = 'document', tone = 'neutral'] = looks.find(([type]) => type.test(mimeType)) ?? [];
  return <IconTile icon={icon} tone={tone} size={size} />;
});
