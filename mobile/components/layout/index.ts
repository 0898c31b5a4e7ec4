export { DataList } from './DataList';
export { goBack } from './Header';
export { ListScreen } from './ListScreen';
export { Loaded } from './Loaded';
export { Screen } from './Screen';
export { ScrollScreen } from './ScrollScreen';
export { useLeaveGuard } from './use-leave-guard';
