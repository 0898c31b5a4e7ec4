import { refuse } from '@contract/core/refusals';
import { commonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { showError } from '@/lib/toast';
import { pickPhotos, toPhoto, type Photo } from '@/services/files/photos';
import { ListRow, Sheet } from '../ui';
import { capture } from './capture';

async function takePhoto(): Promise<Photo[]> {
  const uri = await capture();
  return uri ? [await toPhoto(uri)] : [];
}

/** Offers the camera and the library. Cancelling, or a picture that cannot be read, gives an empty list. */
export async function choosePhotos({ limit = 1 } = {}): Promise<Photo[]> {
  const photos = await present<Photo[]>((close) => {
    const finish = (pending: Promise<Photo[]>) => void pending.then(close, () => showError(refuse('not-an-image')));
    return (
      <Sheet title={commonT('addPhoto')} onClose={() => close()}>
        <ListRow
          icon="camera-outline"
          title={commonT('takePhoto')}
          trailing={null}
          onPress={() => finish(takePhoto())}
        />
        <ListRow
          icon="images-outline"
          title={commonT('choosePhoto')}
          trailing={null}
          onPress={() => finish(pickPhotos({ limit }))}
        />
      </Sheet>
    );
  });
  return photos ?? [];
}
