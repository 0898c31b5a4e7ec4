export { DirectoryScreen } from './DirectoryScreen';
export { ProfileScreen } from './ProfileScreen';
