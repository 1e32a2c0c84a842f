// Picks the file of a document resource.
import { useFormContext, useWatch } from 'react-hook-form';
import { FieldMessage, useFormField } from '../../components/form';
import { Button, Row } from '../../components/kit';
import { RESOURCE_KIND_ICONS } from '../../constants/icons';
import { useServices } from '../../contexts/ServicesContext';
import { useDocument } from '../../hooks/useDocument';
import { t } from '../../locales';

export default function DocumentField() {
  const { pickFile } = useServices();
  const { setError, setValue } = useFormContext();
  const field = useFormField('value');
  const [localPath, pickedFile] = useWatch({ name: ['localPath', 'pickedFile'] });
  const isMissing = useDocument(localPath).isMissing && !pickedFile;
  const hasFileName = field.value !== '';

  function attachFile(file) {
    if (!file) return;
    const { uri, name, mimeType } = file;
    setValue('pickedFile', { uri, name, mimeType }, { shouldDirty: true });
    field.onChange(name);
  }

  function chooseFile() {
    pickFile().then(attachFile, () =>
      setError('value', { message: t('resourceEditor.pickFailed') }),
    );
  }

  return (
    <>
      {hasFileName && (
        <Row
          icon={RESOURCE_KIND_ICONS.document}
          tone={isMissing ? 'warning' : 'primary'}
          label={field.value}
          description={isMissing && t('info.fileNotFound')}
        />
      )}
      <Button
        label={t(hasFileName ? 'resourceEditor.replaceFile' : 'resourceEditor.chooseFile')}
        icon="attach"
        variant="secondary"
        onPress={chooseFile}
      />
      <FieldMessage ref={field.ref} error={field.error} hint={t('resourceEditor.documentHint')} />
    </>
  );
}
