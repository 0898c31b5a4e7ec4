export { RootLayout as default } from '@/features/shell/layouts/RootLayout';
