export { buildOptions } from './buildOptions';
export { CheckboxRow } from './CheckboxRow';
export { FieldMessage } from '../kit/FieldMessage';
export { FieldRow } from './FieldRow';
export { FormPicker } from './FormPicker';
export { FormScrollView, useFormField } from './FormScrollView';
export { FormSection } from './FormSection';
export { FormTextField } from './FormTextField';
export * from './inputProps';
