import { useState } from 'react';
import type { z } from 'zod';
import { refuse } from '@contract/core/refusals';
import { occasions, type Artwork } from '@contract/modules/cards/designs';
import { cardAdminRoutes } from '@contract/modules/cards/routes';
import { goBack, ScrollScreen, useLeaveGuard } from '@/components/layout';
import { Button, EmptyState, FormText, Notice, Section, Segments, Select } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useCommonT } from '@/lib/i18n/locales';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { pickPhotos, type Photo } from '@/services/files/photos';
import { CardFace } from '../components/CardFace';
import { useT } from '../locales';
import { phrasesFor } from '../wording';

const schema = cardAdminRoutes.addDesign.body.pick({ name: true, occasion: true, ink: true });
const defaults: z.input<typeof schema> = { name: '', occasion: 'thanks', ink: 'dark' };

const places = ['top', 'middle', 'bottom'] as const;
const sizes = ['small', 'large'] as const;
const inks = ['dark', 'light'] as const;
const margin = { x: 0.05, y: 0.035 };

function textAreaOf(place: (typeof places)[number], size: (typeof sizes)[number]): Artwork['textArea'] {
  const height = size === 'small' ? 0.42 : 0.56;
  const spare = 1 - height - 2 * margin.y;
  return { x: margin.x, y: margin.y + (spare * places.indexOf(place)) / 2, width: 1 - 2 * margin.x, height };
}

export function NewDesignScreen() {
  const t = useT();
  const commonT = useCommonT();
  const { media } = useWorkspace();
  const fromName = useMe().user.displayName;
  const add = useRouteAction(cardAdminRoutes.addDesign);
  const [photo, setPhoto] = useState<Photo>();
  const [place, setPlace] = useState<(typeof places)[number]>('bottom');
  const [size, setSize] = useState<(typeof sizes)[number]>('small');
  const textArea = textAreaOf(place, size);

  const form = useZodForm(schema, defaults, async (values) => {
    await add.mutateAsync({ body: { ...values, textArea, imageKey: await media.upload(photo!) } });
    allowLeaving();
    goBack();
  });
  const allowLeaving = useLeaveGuard(photo !== undefined);
  const { occasion, ink } = form.watch();

  const choosePicture = () =>
    pickPhotos().then(
      ([picked]) => picked && setPhoto(picked),
      () => showError(refuse('not-an-image')),
    );

  if (!photo)
    return (
      <ScrollScreen title={t('addDesign')}>
        <EmptyState
          icon="image-outline"
          tone="pink"
          title={t('picture')}
          caption={t('pictureHint')}
          action={<Button label={commonT('choosePhoto')} onPress={choosePicture} />}
        />
      </ScrollScreen>
    );

  const artwork = { imageKey: '', textArea, ink };
  const sample = {
    design: '',
    artwork,
    occasion,
    message: phrasesFor(occasion).join(' '),
    value: null,
    toName: '',
    fromName,
  };
  return (
    <ScrollScreen title={t('addDesign')}>
      <CardFace card={sample} localUri={photo.uri} style={{ maxWidth: 250, alignSelf: 'center' }} />
      <Button kind="text" label={t('changePicture')} onPress={choosePicture} />
      <Section title={t('textArea')}>
        <Segments
          choices={places.map((value) => ({ value, label: t(`place.${value}`) }))}
          value={place}
          onChange={(value) => setPlace(value)}
        />
        <Segments
          choices={sizes.map((value) => ({ value, label: t(`size.${value}`) }))}
          value={size}
          onChange={(value) => setSize(value)}
        />
        <Segments
          choices={inks.map((value) => ({ value, label: t(`ink.${value}`) }))}
          value={ink}
          onChange={(value) => form.setValue('ink', value)}
        />
      </Section>
      <FormText control={form.control} name="name" label={commonT('name')} />
      <Select
        label={t('occasion')}
        choices={occasions.map((value) => ({ value, label: t(`occasion.${value}`) }))}
        value={occasion}
        onChange={(value) => form.setValue('occasion', value)}
      />
      <Notice tone="danger" text={form.failure} />
      <Button label={commonT('save')} busy={form.isSubmitting} onPress={form.submit} />
    </ScrollScreen>
  );
}
