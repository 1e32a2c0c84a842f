// The fields and children of a POI. Nothing is stored until Save.
import { useEffect } from 'react';
import { router } from 'expo-router';
import { useFormContext, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import {
  ADDRESS_INPUT,
  FormPicker,
  FormSection,
  FormTextField,
  buildOptions,
} from '../../components/form';
import { Banner, Button, goBack, showToast } from '../../components/kit';
import { POI_TYPES } from '../../constants/model';
import { useEditorForm } from '../../hooks/useEditorForm';
import { t } from '../../locales';
import { savePoi } from '../../store/pois';
import { removePoi } from '../../store/workspaces';
import { poiFormSchema } from '../../utils/formSchemas';
import EditorScreen from '../editors/EditorScreen';
import ChildList from './ChildList';
import CopiedAddressNotice from './CopiedAddressNotice';

const returnToBrowse = () => router.dismissTo('/');

export default function PoiForm({ workspaceId, initialDraft }) {
  const dispatch = useDispatch();
  const { id: poiId, sourcePoi } = initialDraft;
  const form = useEditorForm(poiFormSchema, { ...initialDraft, areAddressesConfirmed: false });

  function closeAfterSave() {
    if (!poiId) showToast({ tone: 'success', title: t('poiEditor.added') });
    // Back from a duplicate would show the original, which is easily taken for the new POI.
    if (sourcePoi) returnToBrowse();
    else goBack();
  }

  const deletion = poiId && {
    label: t('poiEditor.delete'),
    title: t('editor.deleteTitle', { name: initialDraft.name }),
    message: t('poiEditor.deleteMessage'),
    confirmLabel: t('common.delete'),
    onDelete: () => dispatch(removePoi({ workspaceId, poiId })),
    onDeleted: returnToBrowse,
  };
  return (
    <EditorScreen
      title={t(poiId ? 'poiEditor.editTitle' : 'poiEditor.newTitle')}
      form={form}
      deletion={deletion}
      onSubmit={(values) => dispatch(savePoi(workspaceId, { ...values, id: poiId, sourcePoi }))}
      onSubmitted={closeAfterSave}
    >
      <FormSection title={t('poiEditor.details')}>
        <FormTextField
          name="name"
          label={t('editor.name')}
          placeholder={t('poiEditor.namePlaceholder')}
        />
        <FormPicker
          name="type"
          label={t('poiEditor.type')}
          options={buildOptions(POI_TYPES, 'poiTypes')}
        />
        <FormTextField name="area" label={t('poiEditor.area')} placeholder={t('editor.optional')} />
        <FormTextField
          multiline
          name="description"
          label={t('poiEditor.description')}
          placeholder={t('editor.optional')}
        />
        <FormTextField
          name="codeValue"
          label={t('poiEditor.code')}
          hint={t('poiEditor.codeHint')}
          {...ADDRESS_INPUT}
        />
        {poiId && <CodeChangeWarning savedCode={initialDraft.codeValue} />}
      </FormSection>
      <ChildList listName="dataPoints">
        {sourcePoi && <CopiedAddressNotice sourcePoi={sourcePoi} />}
      </ChildList>
      <ChildList listName="charts" />
      <ChildList listName="resources" />
      {poiId && (
        <Button
          label={t('poiEditor.duplicate')}
          icon="copy-outline"
          variant="secondary"
          onPress={() =>
            router.replace({ pathname: '/poi-editor', params: { sourcePoiId: poiId } })
          }
        />
      )}
    </EditorScreen>
  );
}

function CodeChangeWarning({ savedCode }) {
  const { setFocus } = useFormContext();
  const isChanged = useWatch({ name: 'codeValue' }).trim() !== savedCode;

  // Focusing scrolls the field to the top, so the keyboard does not cover the warning.
  useEffect(() => {
    if (isChanged) setFocus('codeValue');
  }, [isChanged, setFocus]);

  if (!isChanged) return null;
  return <Banner message={t('poiEditor.codeChanged', { codeValue: savedCode })} />;
}
