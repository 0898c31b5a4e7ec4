import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { extensionOf } from '@contract/modules/documents/names';
import { documentOptionsSchema } from '@contract/modules/documents/options';
import { Button, Card, Column, Text, TextField } from '@/components/ui';
import { formatBytes, formatDateTime } from '@/lib/i18n/format';
import { useModuleOptions } from '@/lib/session/use-workspace';
import { space } from '@/theme';
import { useT } from '../locales';
import type { ViewerFailure } from '../viewers/viewer-props';
import { FileIcon } from './FileIcon';

export interface PreviewFile {
  uri: string;
  mediaKey: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  uploadedAt: string;
}

interface Props {
  file: PreviewFile;
  failure?: ViewerFailure;
  triedPassword: boolean;
  onPassword(password: string): void;
  onShare(): void;
}

/** In place of a preview: what the file is, why it does not show, and the way on. */
export function FileDetails({ file, failure, triedPassword, onPassword, onShare }: Props) {
  const t = useT();
  const { allowSharing } = useModuleOptions('documents', documentOptionsSchema);
  const [password, setPassword] = useState('');
  const isLocked = failure === 'needs-password';
  const facts = [
    extensionOf(file.name).slice(1).toUpperCase(),
    formatBytes(file.sizeBytes),
    formatDateTime(file.uploadedAt),
  ];

  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={space.xxl * 3}
      contentContainerStyle={{ padding: space.lg }}
    >
      <Card>
        <Column gap="lg">
          <Column align="center" gap="sm">
            <FileIcon mimeType={file.mimeType} size={72} />
            <Text variant="title" centered>
              {file.name}
            </Text>
            <Text ink="secondary" centered>
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <Text centered>
            {t(`noPreview.${failure ?? 'type'}`)} {!isLocked && t(allowSharing ? 'shareToOpen' : 'sharingOff')}
          </Text>
          {isLocked && (
            <>
              <TextField
                label={t('password')}
                secureTextEntry
                value={password}
                onChangeText={setPassword}
                onSubmitEditing={() => onPassword(password)}
                error={triedPassword ? t('wrongPassword') : undefined}
              />
              <Button label={t('open')} disabled={!password} onPress={() => onPassword(password)} />
            </>
          )}
          {allowSharing && !isLocked && <Button icon="share-outline" label={t('openElsewhere')} onPress={onShare} />}
        </Column>
      </Card>
    </KeyboardAwareScrollView>
  );
}
