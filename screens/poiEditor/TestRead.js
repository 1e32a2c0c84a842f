// The "Test read" button of the data point form, and the value or error that it gave.
import { useFormContext, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Banner, Button } from '../../components/kit';
import { DEFAULT_DECIMALS } from '../../constants/model';
import { useTestResult } from '../../hooks/useTestResult';
import { t } from '../../locales';
import { testAddress } from '../../store/testReads';
import { formatTimeOfDay } from '../../utils/formatTime';
import { dataPointSchema } from '../../utils/schema';
import { formatValueWithUnit } from '../../utils/tileText';

export default function TestRead({ connection }) {
  const dispatch = useDispatch();
  const { trigger } = useFormContext();
  const address = useWatch({ name: 'address' }).trim();
  const { isTesting, result, runTest } = useTestResult([connection, address]);

  async function readAddress() {
    if (await trigger('address')) runTest(() => dispatch(testAddress(connection, address)));
  }

  return (
    <>
      <Button
        label={t('pointEditor.testRead')}
        icon="pulse-outline"
        variant="secondary"
        isBusy={isTesting}
        onPress={readAddress}
      />
      {result?.reading && <ReadingBanner reading={result.reading} />}
      {result && !result.reading && <Banner message={result.message} />}
    </>
  );
}

function ReadingBanner({ reading }) {
  const [unit, typedDecimals] = useWatch({ name: ['unit', 'decimals'] });
  const decimals = dataPointSchema.shape.decimals.safeParse(typedDecimals).data ?? DEFAULT_DECIMALS;
  const message = t(`pointEditor.readings.${reading.quality}`, {
    value: formatValueWithUnit({ unit: unit.trim(), decimals }, reading.value),
    // The banner does not update, so it says when the value was read.
    time: formatTimeOfDay(reading.receivedAt),
  });
  return <Banner tone={reading.quality === 'good' ? 'success' : 'warning'} message={message} />;
}
