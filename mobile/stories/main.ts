import type { StorybookConfig } from '@storybook/react-native';

export default { stories: ['../components/**/*.stories.tsx'] } satisfies StorybookConfig;
