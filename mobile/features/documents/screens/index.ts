export { DocumentLink } from '../components/DocumentLink';
export { StorageSection } from '../components/StorageSection';
export { BinScreen } from './BinScreen';
export { BrowserScreen } from './BrowserScreen';
export { DocumentScreen } from './DocumentScreen';
export { ReportScreen } from './ReportScreen';
export { ReportsScreen } from './ReportsScreen';
