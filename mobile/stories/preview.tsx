import type { Preview } from '@storybook/react-native';
import type { ComponentType } from 'react';
import { ScrollView } from 'react-native';
import { RootProviders } from '@/components/root/RootProviders';
import { Column } from '@/components/ui';
import { buildTheme, space, ThemeContext } from '@/theme';

const themes = [buildTheme('dark'), buildTheme('light')];

const inBothThemes = (Story: ComponentType) => (
  <RootProviders>
    <ScrollView>
      {themes.map((theme) => (
        <ThemeContext key={theme.scheme} value={theme}>
          <Column style={{ padding: space.lg, backgroundColor: theme.colors.screen[1] }}>
            <Story />
          </Column>
        </ThemeContext>
      ))}
    </ScrollView>
  </RootProviders>
);

export default { decorators: [inBothThemes] } satisfies Preview;
