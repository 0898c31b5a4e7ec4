export { NewsAdminScreen } from './NewsAdminScreen';
export { PostEditorScreen } from './PostEditorScreen';
export { PostScreen } from './PostScreen';
