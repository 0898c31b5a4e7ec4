import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { accentColorSchema, companyRoutes } from '@contract/core/companies';
import { refuse } from '@contract/core/refusals';
import { ScrollScreen, useLeaveGuard } from '@/components/layout';
import { MediaImage } from '@/components/media/MediaImage';
import {
  Button,
  ButtonRow,
  Column,
  Icon,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Section,
  StatusChip,
  Tappable,
  Text,
  TextField,
} from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { errorText } from '@/lib/i18n/error-text';
import { commonT } from '@/lib/i18n/locales';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { showError, showSuccess } from '@/lib/toast';
import { pickPhotos } from '@/services/files/photos';
import { buildTheme, radius, space, ThemeContext, touchTarget, useTheme, type Scheme } from '@/theme';
import { useT } from '../locales';

const standardAccent = buildTheme('dark').colors.accent.toUpperCase();

// The avatar colours make good accents, but for those too close to the standard or to each other.
const lookAlikes = [2, 5, 6];

function Sample({ scheme, accent }: { scheme: Scheme; accent: string }) {
  const t = useT();
  const theme = useMemo(() => buildTheme(scheme, accent), [scheme, accent]);
  const borderColor = useTheme().colors.divider;
  return (
    <ThemeContext value={theme}>
      <Column grow aria-hidden style={[styles.sample, { backgroundColor: theme.colors.screen[1], borderColor }]}>
        <Row gap="sm" wrap>
          <IconTile icon="chatbubbles-outline" size={34} />
          <StatusChip tone="accent" label={commonT('today')} />
        </Row>
        <View style={[styles.bubble, { backgroundColor: theme.colors.accent }]}>
          <Text ink="onAccent">{t('sampleMessage')}</Text>
        </View>
      </Column>
    </ThemeContext>
  );
}

function Accent() {
  const t = useT();
  const saved = useMe().company.accentColor ?? standardAccent;
  const update = useRouteAction(companyRoutes.update);
  const [typed, setTyped] = useState(saved);
  const [isTyping, setTyping] = useState(false);
  const color = accentColorSchema.safeParse(typed).data;
  const isChanged = color !== undefined && color !== saved;
  useLeaveGuard(isChanged);
  const save = () =>
    update.run({ body: { accentColor: color === standardAccent ? null : color } }, () => showSuccess(commonT('saved')));

  return (
    <Section title={t('field.accentColor')}>
      <Row wrap gap="sm" role="radiogroup" aria-label={t('field.accentColor')}>
        {[standardAccent, ...useTheme().colors.avatars.filter((_, index) => !lookAlikes.includes(index))].map(
          (preset) => (
            <Tappable
              key={preset}
              role="radio"
              aria-label={preset === standardAccent ? t('standard') : preset}
              aria-checked={preset === color}
              onPress={() => setTyped(preset)}
              style={[styles.swatch, { backgroundColor: preset }]}
            >
              {preset === color && <Icon name="checkmark" ink="onAccent" />}
            </Tappable>
          ),
        )}
      </Row>
      <Column gap="lg" style={{ marginTop: space.sm }}>
        <TextField
          label={t('ownColor')}
          hint={t('contrastHint')}
          error={color || isTyping ? undefined : errorText(refuse('invalid-color'))}
          value={typed}
          onChangeText={setTyped}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Row align="stretch">
          <Sample scheme="dark" accent={color ?? saved} />
          <Sample scheme="light" accent={color ?? saved} />
        </Row>
        <Button label={t('useColor')} disabled={!isChanged} busy={update.isPending} onPress={save} />
      </Column>
    </Section>
  );
}

function Logo() {
  const t = useT();
  const { media } = useWorkspace();
  const { logoKey, name } = useMe().company;
  const update = useRouteAction(companyRoutes.update);
  const choose = useMutation({
    onError: showError,
    async mutationFn() {
      const [picture] = await pickPhotos({ keepTransparency: true }).catch(() =>
        Promise.reject(refuse('not-an-image')),
      );
      if (picture) await update.mutateAsync({ body: { logoKey: await media.upload(picture) } });
    },
  });
  const logo = logoKey && (
    <MediaImage
      media={{ key: logoKey, owner: 'core', size: 'thumbnail' }}
      label={t('field.logoKey')}
      contentFit="contain"
      style={styles.logo}
    />
  );

  return (
    <Section title={t('field.logoKey')}>
      <RowGroup>
        <ListRow icon="business-outline" leading={logo || undefined} title={name} subtitle={t('logoHint')} />
      </RowGroup>
      <ButtonRow>
        <Button
          grow
          kind="tinted"
          icon="image-outline"
          label={t('chooseLogo')}
          busy={choose.isPending}
          onPress={() => choose.mutate()}
        />
        {logoKey && (
          <Button kind="outline" label={commonT('remove')} onPress={() => update.run({ body: { logoKey: null } })} />
        )}
      </ButtonRow>
    </Section>
  );
}

export function AppearanceScreen() {
  const t = useT();
  return (
    <ScrollScreen title={t('appearance')}>
      <Accent />
      <Logo />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sample: { padding: space.md, borderRadius: radius.row, borderWidth: 1 },
  bubble: { alignSelf: 'flex-end', paddingVertical: space.sm, paddingHorizontal: space.md, borderRadius: 20 },
  logo: { width: 56, height: 56, borderRadius: radius.tile },
});
