// Asks to change or confirm the addresses that a duplicate still shares with `sourcePoi`.
import { View } from 'react-native';
import { useWatch } from 'react-hook-form';
import { CheckboxRow, FieldMessage, useFormField } from '../../components/form';
import { Banner } from '../../components/kit';
import { t } from '../../locales';
import { listCopiedPoints } from '../../utils/poiDraft';

export default function CopiedAddressNotice({ sourcePoi }) {
  const dataPoints = useWatch({ name: 'dataPoints' });
  const field = useFormField('areAddressesConfirmed');
  const count = listCopiedPoints({ dataPoints, sourcePoi }).length;
  if (count === 0) return null;
  return (
    <View ref={field.ref} collapsable={false}>
      <Banner message={t('poiEditor.copiedAddresses', { count, name: sourcePoi.name })} />
      <CheckboxRow
        label={t('poiEditor.keepAddresses')}
        isChecked={field.value}
        onChange={field.onChange}
      />
      {field.error && <FieldMessage error={field.error} />}
    </View>
  );
}
