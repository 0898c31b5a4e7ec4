import { useMutation } from '@tanstack/react-query';
import { profileRoutes } from '@contract/core/profile';
import { choosePhotos } from '@/components/media/choose-photos';
import { Avatar } from '@/components/people/Avatar';
import { jobOf } from '@/components/people/PersonRow';
import { Button, Card, Column, IconButton, Row, Text } from '@/components/ui';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import type { Photo } from '@/services/files/photos';
import { textScale } from '@/theme';
import { useT } from '../locales';

export function ProfileCard() {
  const t = useT();
  const { api, media, me } = useWorkspace();
  const { user } = useMe();
  const setPhoto = useMutation({
    mutationFn: async (photo: Photo | null) =>
      api.call(profileRoutes.update, { body: { photoKey: photo && (await media.upload(photo)) } }),
    onSuccess: (saved) => me.setState({ user: saved }),
    onError: showError,
  });

  async function choose() {
    const [photo] = await choosePhotos();
    if (photo) setPhoto.mutate(photo);
  }

  return (
    <Card>
      <Row gap="lg" wrap>
        <Avatar of={user} size={72} />
        <Column gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale }}>
          <Text variant="subheading">{user.displayName}</Text>
          {jobOf(user) !== '' && <Text ink="secondary">{jobOf(user)}</Text>}
          <Text variant="caption" ink="secondary">
            {t('signedInAs', { username: user.username })}
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        <Button
          grow
          kind="tinted"
          icon="camera-outline"
          label={t('changePhoto')}
          busy={setPhoto.isPending}
          onPress={choose}
        />
        {user.photoKey && (
          <IconButton
            icon="trash-outline"
            ink="secondary"
            label={t('removePhoto')}
            onPress={() => setPhoto.mutate(null)}
          />
        )}
      </Row>
    </Card>
  );
}
