// The data points, charts or resources of the POI form. A row opens its editor.
import { Keyboard } from 'react-native';
import { router } from 'expo-router';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button, Row, Section } from '../../components/kit';
import { CHART_KIND_ICONS, RESOURCE_KIND_ICONS } from '../../constants/icons';
import { useChildEdit } from '../../contexts/ChildEditContext';
import { useServices } from '../../contexts/ServicesContext';
import { t } from '../../locales';
import { abbreviateText } from '../../utils/abbreviateText';
import { putChild, removeChild } from '../../utils/poiDraft';

const ROW_BUILDERS = {
  dataPoints: ({ label, address }) => ({
    icon: 'speedometer-outline',
    label,
    description: abbreviateText(address),
  }),
  charts: ({ kind, title, pointIds }) => ({
    icon: CHART_KIND_ICONS[kind],
    label: title,
    description: t('poiEditor.chartSummary', {
      kind: t(`chartKinds.${kind}`),
      count: pointIds.length,
    }),
  }),
  resources: ({ kind, label, value }) => ({
    icon: RESOURCE_KIND_ICONS[kind],
    label,
    description: abbreviateText(value),
  }),
};

export default function ChildList({ listName, children }) {
  const { createId } = useServices();
  const { setChildEdit } = useChildEdit();
  const { getValues, setValue } = useFormContext();
  const records = useWatch({ name: listName });

  function applyLists(lists) {
    for (const [name, list] of Object.entries(lists)) setValue(name, list, { shouldDirty: true });
  }

  function openEditor(record) {
    const id = record?.id ?? createId();
    setChildEdit({
      listName,
      record,
      draft: getValues(),
      onApply: (fields) => applyLists(putChild(getValues(), listName, { ...fields, id })),
      onRemove: () => applyLists(removeChild(getValues(), listName, id)),
    });
    Keyboard.dismiss();
    router.navigate('/poi-editor/child');
  }

  return (
    <Section title={t(`poiEditor.${listName}.title`)} gap={8}>
      {children}
      {records.map((record) => (
        <Row
          key={record.id}
          {...ROW_BUILDERS[listName](record)}
          onPress={() => openEditor(record)}
        />
      ))}
      <Button
        label={t(`poiEditor.${listName}.add`)}
        icon="add"
        variant="secondary"
        onPress={() => openEditor()}
      />
    </Section>
  );
}
