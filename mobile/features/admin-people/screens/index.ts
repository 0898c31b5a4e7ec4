export { CompanyScreen } from './CompanyScreen';
export { GroupScreen } from './GroupScreen';
export { GroupsScreen } from './GroupsScreen';
export { ImportScreen } from './ImportScreen';
export { NewUserScreen } from './NewUserScreen';
export { ReissueScreen } from './ReissueScreen';
export { UserScreen } from './UserScreen';
export { UsersScreen } from './UsersScreen';
