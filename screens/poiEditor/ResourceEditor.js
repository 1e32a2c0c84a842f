// Edits a resource of the POI's draft.
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import {
  EMAIL_INPUT,
  FormPicker,
  FormSection,
  FormTextField,
  PHONE_INPUT,
  URL_INPUT,
  buildOptions,
} from '../../components/form';
import { RESOURCE_KINDS } from '../../constants/model';
import { useEditorForm } from '../../hooks/useEditorForm';
import { t } from '../../locales';
import { resourceFormSchema } from '../../utils/formSchemas';
import ChildForm from './ChildForm';
import DocumentField from './DocumentField';

const INPUTS_BY_KIND = { email: EMAIL_INPUT, phone: PHONE_INPUT };

export default function ResourceEditor({ record }) {
  const form = useEditorForm(resourceFormSchema, { kind: RESOURCE_KINDS[0], ...record });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const hiddenValue = useRef('');

  // `value` is either a file name or typed text. Each is kept while the other one is shown.
  function swapValue(nextKind, previousKind) {
    if (nextKind !== 'document' && previousKind !== 'document') return;
    const shownValue = form.getValues('value');
    form.setValue('value', hiddenValue.current, { shouldDirty: true });
    hiddenValue.current = shownValue;
  }

  function changeKind(nextKind, previousKind) {
    swapValue(nextKind, previousKind);
    form.clearErrors('value');
  }

  return (
    <ChildForm form={form}>
      <FormSection title={t('resourceEditor.resource')}>
        <FormPicker
          name="kind"
          label={t('editor.kind')}
          options={buildOptions(RESOURCE_KINDS, 'resourceKinds')}
          onChange={changeKind}
        />
        <FormTextField
          name="label"
          label={t('editor.label')}
          hint={t('resourceEditor.labelHint')}
        />
        {kind === 'document' ? (
          <DocumentField />
        ) : (
          <FormTextField
            name="value"
            label={t(`resourceEditor.values.${kind}.label`)}
            hint={t(`resourceEditor.values.${kind}.hint`)}
            {...(INPUTS_BY_KIND[kind] ?? URL_INPUT)}
          />
        )}
      </FormSection>
    </ChildForm>
  );
}
