export { ApprovalsScreen } from './ApprovalsScreen';
export { FillInScreen } from './FillInScreen';
export { FormsAdminScreen } from './FormsAdminScreen';
export { FormsScreen } from './FormsScreen';
export { SubmissionScreen } from './SubmissionScreen';
export { TemplateBuilderScreen } from './TemplateBuilderScreen';
