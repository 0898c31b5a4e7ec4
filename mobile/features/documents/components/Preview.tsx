import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import { readableFormatOf } from '@contract/modules/documents/formats';
import { lazyComponent } from '@/components/lazy-component';
import { Zoomable } from '@/components/gestures';
import { Column } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { shareFile } from '@/services/files/share-file';
import { textScale, useTheme } from '@/theme';
import { mediaRefOf } from '../logic/library';
import { readRange } from '../viewers/read-range';
import type { Reading, ViewerFailure, ViewerProps } from '../viewers/viewer-props';
import { FileDetails, type PreviewFile } from './FileDetails';
import { ReadingBar } from './ReadingBar';

const PdfViewer = lazyComponent(async () => (await import('../viewers/PdfViewer')).default);
const WordViewer = lazyComponent(async () => (await import('../viewers/WordViewer')).default);
const TextViewer = lazyComponent(async () => (await import('../viewers/TextViewer')).default);

/** On phones a viewer is a web view, which scrolls and zooms its own content. */
const webView: ViewerProps['dom'] = {
  scrollEnabled: false,
  bounces: false,
  textZoom: 100,
  style: { backgroundColor: 'transparent' },
};

interface Props {
  file: PreviewFile;
  /** For a PDF that a search found: where it opens, and the words to mark. */
  startPage?: number;
  query?: string;
}

/** A file on the device, filling its parent. Give it a `key`, so that another file starts anew. */
export function Preview({ file, startPage = 1, query = '' }: Props) {
  const common = useCommonT();
  const { colors, tones } = useTheme();
  const [reading, setReading] = useState<Reading>();
  const [failure, setFailure] = useState<ViewerFailure>();
  const [password, setPassword] = useState<string>();
  const [zoom, setZoom] = useState(1);
  const [target, setTarget] = useState({ targetPage: startPage, jump: 0 });
  const { media } = useWorkspace();
  // Keeping a file offline, or no longer, moves it while it is being read.
  const locate = async () => (await media.find(mediaRefOf(file))) ?? file.uri;
  const format = readableFormatOf(file.mimeType);

  if (!format || failure) {
    const share = () =>
      locate()
        .then((uri) => shareFile({ ...file, uri }))
        .catch(showError);
    const unlock = (typed: string) => {
      setPassword(typed);
      setFailure(undefined);
    };
    return (
      <FileDetails
        file={file}
        failure={failure}
        triedPassword={password !== undefined}
        onPassword={unlock}
        onShare={share}
      />
    );
  }

  if (format === 'image')
    return (
      <Zoomable>
        <Image
          source={file.uri}
          accessibilityLabel={file.name}
          cachePolicy="none"
          contentFit="contain"
          onError={() => setFailure('unreadable')}
          style={styles.image}
        />
      </Zoomable>
    );

  const viewer: ViewerProps = {
    label: file.name,
    size: file.sizeBytes,
    zoom,
    fontSize: 16 * textScale,
    textColor: colors.text,
    linkColor: tones.accent.text,
    read: async (start, end) => readRange(await locate(), start, end),
    onReading: async (now) => setReading(now),
    onFailed: async (cause) => setFailure(cause),
    dom: webView,
  };

  return (
    <Column grow gap="sm">
      <View style={styles.viewer}>
        {!reading && (
          <ActivityIndicator aria-label={common('loading')} color={colors.secondary} style={StyleSheet.absoluteFill} />
        )}
        {format === 'pdf' && (
          <PdfViewer
            {...viewer}
            {...target}
            marker={{ query, color: tones.gold.border }}
            password={password}
            paperColor={colors.onAccent}
            edgeColor={colors.divider}
            onZoom={async (pinched) => setZoom(pinched)}
          />
        )}
        {format === 'word' && (
          <WordViewer {...viewer} onLink={async (url) => void Linking.openURL(url).catch(showError)} />
        )}
        {format === 'text' && <TextViewer {...viewer} />}
      </View>
      <ReadingBar
        reading={reading}
        zoom={zoom}
        onZoom={setZoom}
        onPage={(targetPage) => setTarget(({ jump }) => ({ targetPage, jump: jump + 1 }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 }, image: { flex: 1, pointerEvents: 'none' } });
