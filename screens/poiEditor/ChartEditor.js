// Edits a chart of the POI's draft.
import { useWatch } from 'react-hook-form';
import {
  CheckboxRow,
  FieldMessage,
  FormPicker,
  FormSection,
  FormTextField,
  INTEGER_INPUT,
  buildOptions,
  useFormField,
} from '../../components/form';
import { Button, EmptyState, Screen, Section, goBack } from '../../components/kit';
import { CHART_KINDS, DEFAULT_WINDOW_MINUTES, MAX_CHART_POINTS } from '../../constants/model';
import { useEditorForm } from '../../hooks/useEditorForm';
import { t } from '../../locales';
import { abbreviateText } from '../../utils/abbreviateText';
import { chartSchema } from '../../utils/schema';
import ChildForm from './ChildForm';

const NEW_CHART = { kind: 'trend', pointIds: [], windowMinutes: DEFAULT_WINDOW_MINUTES };

export default function ChartEditor({ record, draft }) {
  const form = useEditorForm(chartSchema, { ...NEW_CHART, ...record });
  const kind = useWatch({ control: form.control, name: 'kind' });

  if (draft.dataPoints.length === 0) return <NoDataPoints />;
  return (
    <ChildForm form={form}>
      <FormSection title={t('chartEditor.chart')}>
        <FormPicker
          name="kind"
          label={t('editor.kind')}
          options={buildOptions(CHART_KINDS, 'chartKinds')}
          // An invalid window must not block Done once its field is hidden.
          onChange={() => form.resetField('windowMinutes')}
        />
        {kind === 'pie' && <FieldMessage hint={t('chartEditor.pieHint')} />}
        <FormTextField
          name="title"
          label={t('chartEditor.title')}
          placeholder={t('chartEditor.titlePlaceholder')}
        />
        {kind === 'trend' && (
          <FormTextField name="windowMinutes" label={t('chartEditor.window')} {...INTEGER_INPUT} />
        )}
      </FormSection>
      <PointChoices dataPoints={draft.dataPoints} />
    </ChildForm>
  );
}

function PointChoices({ dataPoints }) {
  const field = useFormField('pointIds');

  function setPointChecked(pointId, isChecked) {
    field.onChange(
      isChecked ? [...field.value, pointId] : field.value.filter((id) => id !== pointId),
    );
  }

  return (
    <Section title={t('poiEditor.dataPoints.title')}>
      <FieldMessage
        ref={field.ref}
        error={field.error}
        hint={t('validation.chartPointCount', { max: MAX_CHART_POINTS })}
      />
      {dataPoints.map(({ id, label, address }) => (
        <CheckboxRow
          key={id}
          label={label}
          description={abbreviateText(address)}
          isChecked={field.value.includes(id)}
          disabled={!field.value.includes(id) && field.value.length >= MAX_CHART_POINTS}
          onChange={(isChecked) => setPointChecked(id, isChecked)}
        />
      ))}
    </Section>
  );
}

function NoDataPoints() {
  return (
    <Screen title={t('poiEditor.charts.newTitle')} isScrollable={false}>
      <EmptyState
        icon="analytics-outline"
        title={t('chartEditor.noPointsTitle')}
        message={t('chartEditor.noPoints')}
      >
        <Button label={t('chartEditor.returnToPoi')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
