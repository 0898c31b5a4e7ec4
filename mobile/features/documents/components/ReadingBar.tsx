import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Dialog, FormText, Glass, IconButton, Row, Tappable, Text } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { present } from '@/lib/overlays';
import { textActionsFor } from '@/lib/parts/use-parts';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { space, touchTarget } from '@/theme';
import { useT } from '../locales';
import { maxZoom, type Reading } from '../viewers/viewer-props';

const zoomStep = Math.SQRT2;

function PageDialog({ pageCount, onClose }: { pageCount: number; onClose(page?: number): void }) {
  const t = useT();
  const schema = z.object({ page: z.string().transform(Number).pipe(z.int().min(1).max(pageCount)) });
  const form = useZodForm(schema, { page: '' }, async ({ page }) => onClose(page));
  return (
    <Dialog title={t('goToPage')} confirmLabel={t('go')} onConfirm={form.submit} onClose={() => onClose()}>
      <FormText
        control={form.control}
        name="page"
        label={t('pageRange', { pageCount })}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}

interface Props {
  reading: Reading | undefined;
  zoom: number;
  onZoom(zoom: number): void;
  onPage(page: number): void;
}

/** The page count, zoom without a pinch, and what other modules offer on the text in view. */
export function ReadingBar({ reading, zoom, onZoom, onPage }: Props) {
  const t = useT();
  const workspace = useWorkspace();
  // Follows the modules, whose actions these are.
  useMe();
  const { page, pageCount, text = '' } = reading ?? {};

  async function askForPage() {
    const chosen = await present<number>((close) => <PageDialog pageCount={pageCount!} onClose={close} />);
    if (chosen) onPage(chosen);
  }

  return (
    <Row justify="center">
      <Glass strength="high" style={styles.bar}>
        <IconButton
          icon="remove"
          label={t('zoomOut')}
          disabled={zoom <= 1}
          onPress={() => onZoom(zoom < zoomStep * 1.05 ? 1 : zoom / zoomStep)}
        />
        {page ? (
          <Tappable aria-label={t('pageOf', { page, pageCount })} onPress={askForPage} style={styles.place}>
            <Text variant="button">{`${page} / ${pageCount}`}</Text>
          </Tappable>
        ) : (
          <Row style={styles.place}>
            <Text variant="button">{`${Math.round(zoom * 100)} %`}</Text>
          </Row>
        )}
        <IconButton
          icon="add"
          label={t('zoomIn')}
          disabled={zoom >= maxZoom}
          onPress={() => onZoom(Math.min(maxZoom, zoom * zoomStep))}
        />
        {textActionsFor(workspace, text).map((action) => (
          <IconButton key={action.label} {...action} ink="accent" />
        ))}
      </Glass>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  place: { minWidth: 76, minHeight: touchTarget, alignItems: 'center', justifyContent: 'center' },
});
