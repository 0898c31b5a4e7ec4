import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '@/theme';
import { Column } from '../ui';
import { Screen, type ScreenProps } from './Screen';

/** A screen for details and forms. The focused field stays above the keyboard. */
export function ScrollScreen({ children, ...screen }: ScreenProps & { children: ReactNode }) {
  return (
    <Screen {...screen}>
      {(padding) => (
        <KeyboardAwareScrollView
          bottomOffset={space.xxl * 2}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={padding}
        >
          <Column gap="lg">{children}</Column>
        </KeyboardAwareScrollView>
      )}
    </Screen>
  );
}
