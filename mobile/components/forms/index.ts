export { DangerButton } from './DangerButton';
export { FieldGroup } from './FieldGroup';
export { Form } from './Form';
export { FormDateTime } from './FormDateTime';
export { PromptsEditor } from './PromptsEditor';
export { useField } from './use-field';
export { useOnlineForm } from './use-online-form';
