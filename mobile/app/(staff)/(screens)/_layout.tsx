export { StackLayout as default } from '@/features/shell/layouts/StackLayout';

// Home lies under every deep link, so that there is a way back.
export const unstable_settings = { anchor: 'index' };
