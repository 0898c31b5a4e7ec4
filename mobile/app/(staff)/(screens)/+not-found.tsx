export { UnavailableScreen as default } from '@/features/shell/screens/UnavailableScreen';
