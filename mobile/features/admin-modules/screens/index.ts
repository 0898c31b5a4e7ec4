export { AppearanceScreen } from './AppearanceScreen';
export { HistoryScreen } from './HistoryScreen';
export { ModuleScreen } from './ModuleScreen';
export { ModulesScreen } from './ModulesScreen';
export { OrderScreen } from './OrderScreen';
export { PreviewScreen } from './PreviewScreen';
