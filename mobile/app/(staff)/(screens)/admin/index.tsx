export { AdminScreen as default } from '@/features/shell/screens/AdminScreen';
