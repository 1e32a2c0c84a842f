// Everything known about one data point. It keeps updating while it is open.
import { StyleSheet, View } from 'react-native';
import { useSession, useSnapshot } from '../../contexts/PoiSessionContext';
import { t } from '../../locales';
import { formatDateTime } from '../../utils/formatTime';
import { describeReadError } from '../../utils/readProblems';
import { describeLimits, describeState, formatValueWithUnit } from '../../utils/tileText';
import { Dialog, Text } from '../kit';
import { isGreyed } from './tileAppearance';

function describeError({ error, reading }, tile) {
  if (tile.state === 'offline') return describeReadError({ code: 'OFFLINE' });
  if (error?.code === 'UNREACHABLE')
    return `${describeReadError(error)} ${t('readProblems.unreachableHint')}`;
  const shownError = error ?? reading?.error;
  return shownError && describeReadError(shownError);
}

function formatSourceTime(sourceTime) {
  const time = Date.parse(sourceTime);
  return Number.isNaN(time) ? sourceTime : formatDateTime(time);
}

function Detail({ name, text, color }) {
  return (
    <View style={styles.detail}>
      <Text variant="note" color="supporting" style={styles.name}>
        {t(`pointDetails.${name}`)}
      </Text>
      <Text selectable variant="note" color={color} style={styles.text}>
        {text ?? t('values.none')}
      </Text>
    </View>
  );
}

export function PointDetailsDialog({ pointIndex, onClose }) {
  const tile = useSnapshot().tiles[pointIndex];
  const record = useSession().getRecord(pointIndex);
  const { point, connection, reading } = record;
  const errorText = describeError(record, tile);
  const unroundedValue = typeof tile.value === 'number' ? String(tile.value) : tile.value;

  return (
    <Dialog
      title={point.label}
      actions={[{ label: t('common.close'), variant: 'neutral', onPress: onClose }]}
      onClose={onClose}
    >
      <Detail
        name="value"
        text={formatValueWithUnit(point, unroundedValue)}
        color={isGreyed(tile) ? 'faint' : 'text'}
      />
      <Detail
        name="state"
        text={describeState(tile)}
        color={tile.alarm && tile.isCurrent ? 'danger' : 'text'}
      />
      {Boolean(errorText) && <Detail name="error" text={errorText} color="warning" />}
      <Detail name="quality" text={reading && t(`pointDetails.qualities.${reading.quality}`)} />
      <Detail name="limits" text={describeLimits(point) ?? t('pointDetails.noLimits')} />
      <Detail name="receivedAt" text={reading && formatDateTime(reading.receivedAt)} />
      <Detail name="sourceTime" text={formatSourceTime(reading?.sourceTime)} />
      <Detail name="pollInterval" text={t('pointDetails.seconds', { count: point.pollSeconds })} />
      <Detail name="connection" text={connection.name} />
      <Detail name="address" text={point.address} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', gap: 8 },
  name: { width: '36%' },
  text: { flex: 1 },
});
