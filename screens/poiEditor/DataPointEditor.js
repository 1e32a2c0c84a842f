// Edits a data point of the POI's draft.
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import {
  ADDRESS_INPUT,
  FieldRow,
  FormPicker,
  FormSection,
  FormTextField,
  INTEGER_INPUT,
  SIGNED_NUMBER_INPUT,
  UNIT_INPUT,
} from '../../components/form';
import { DEFAULT_DECIMALS } from '../../constants/model';
import { useEditorForm } from '../../hooks/useEditorForm';
import { t } from '../../locales';
import { selectConnections } from '../../store/selectors';
import { selectSettings } from '../../store/settings';
import { dataPointFormSchema } from '../../utils/formSchemas';
import NoConnections from '../connections/NoConnections';
import ChildForm from './ChildForm';
import TestRead from './TestRead';

export default function DataPointEditor(props) {
  const connections = useSelector(selectConnections);
  if (connections.length === 0) return <NoConnections title={t('poiEditor.dataPoints.newTitle')} />;
  return <DataPointForm connections={connections} {...props} />;
}

function DataPointForm({ connections, record, draft }) {
  const { defaultPollSeconds } = useSelector(selectSettings);
  const form = useEditorForm(dataPointFormSchema, {
    connectionId: draft.dataPoints.at(-1)?.connectionId ?? connections[0].id,
    decimals: DEFAULT_DECIMALS,
    pollSeconds: defaultPollSeconds,
    ...record,
  });
  const connectionId = useWatch({ control: form.control, name: 'connectionId' });
  const connection = connections.find(({ id }) => id === connectionId);
  const options = connections.map(({ id, name }) => ({ value: id, label: name }));
  // An import can delete the connection while the draft is open.
  if (!connection) options.push({ value: connectionId, label: t('pointEditor.deletedConnection') });

  return (
    <ChildForm form={form}>
      <FormSection title={t('pointEditor.source')}>
        <FormPicker name="connectionId" label={t('pointEditor.connection')} options={options} />
        <FormTextField
          name="address"
          label={t('pointEditor.address')}
          hint={connection && t(`pointEditor.addressHints.${connection.protocol}`)}
          multiline={connection?.protocol === 'odbc'}
          {...ADDRESS_INPUT}
        />
        {connection && <TestRead connection={connection} />}
        <FormTextField name="pollSeconds" label={t('pointEditor.pollSeconds')} {...INTEGER_INPUT} />
      </FormSection>
      <FormSection title={t('pointEditor.display')}>
        <FormTextField
          name="label"
          label={t('editor.label')}
          placeholder={t('pointEditor.labelPlaceholder')}
        />
        <FieldRow>
          <FormTextField
            name="unit"
            label={t('pointEditor.unit')}
            placeholder={t('editor.optional')}
            {...UNIT_INPUT}
          />
          <FormTextField name="decimals" label={t('pointEditor.decimals')} {...INTEGER_INPUT} />
        </FieldRow>
        <FieldRow>
          {['alarmLow', 'alarmHigh'].map((name) => (
            <FormTextField
              key={name}
              name={name}
              dependentName="alarmLow"
              label={t(`pointEditor.${name}`)}
              placeholder={t('pointEditor.noLimit')}
              {...SIGNED_NUMBER_INPUT}
            />
          ))}
        </FieldRow>
      </FormSection>
    </ChildForm>
  );
}
