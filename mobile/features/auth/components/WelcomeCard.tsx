import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '@/assets/mark.png';
import { Button, chooseOne, Column, Text } from '@/components/ui';
import { useDeviceSettings } from '@/lib/device-settings';
import { i18n } from '@/lib/i18n/define-texts';
import { languageChoices, languageNames, type Language } from '@/lib/i18n/languages';
import { useCommonT } from '@/lib/i18n/locales';
import { space, themedStyles } from '@/theme';
import { NightSky } from './NightSky';

/** The frame of every step before the app. */
export function WelcomeCard({ title, caption, children }: { title: string; caption: string; children: ReactNode }) {
  const t = useCommonT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const current = i18n.language as Language;

  async function chooseLanguage() {
    const language = await chooseOne(t('language'), languageChoices, current);
    if (language) useDeviceSettings.setState({ language });
  }

  return (
    <View style={styles.screen}>
      <NightSky />
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.stage,
          { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg },
        ]}
      >
        <Column gap="lg" style={styles.card}>
          <Column gap="xs" align="center">
            <Image source={mark} accessibilityLabel="" style={styles.mark} />
            <Text variant="heading" role="heading" aria-level={1} centered>
              {title}
            </Text>
            <Text ink="secondary" centered>
              {caption}
            </Text>
          </Column>
          {children}
        </Column>
        <Button kind="text" icon="globe-outline" label={languageNames[current]} onPress={chooseLanguage} />
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.signIn[1] },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, paddingHorizontal: space.lg },
  card: {
    width: '100%',
    maxWidth: 440,
    padding: space.xl,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.fill,
  },
  // The picture has a wide margin of its own.
  mark: { width: 128, height: 128, margin: -space.xl },
}));
