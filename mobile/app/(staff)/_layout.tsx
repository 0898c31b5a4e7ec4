export { DrawerLayout as default } from '@/features/shell/layouts/DrawerLayout';
