// One connection of the list, with its latest status and a Test button.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Badge, Banner, Button, Card, Row, Text } from '../../components/kit';
import { t } from '../../locales';
import { selectConnectionStatus } from '../../store/connectionStatus';
import { testConnection } from '../../store/testReads';
import { formatReadingTime } from '../../utils/formatTime';

const STATUS_BADGES = {
  unknown: { tone: 'supporting', icon: 'help-circle-outline' },
  ok: { tone: 'success', icon: 'checkmark-circle-outline' },
  failed: { tone: 'warning', icon: 'warning-outline' },
};

export default function ConnectionCard({ connection, onEdit }) {
  const dispatch = useDispatch();
  const [isTesting, setIsTesting] = useState(false);
  const { status, message, lastCheckedAt } = useSelector((state) =>
    selectConnectionStatus(state, connection),
  );

  async function runTest() {
    setIsTesting(true);
    await dispatch(testConnection(connection));
    setIsTesting(false);
  }

  return (
    <Card style={styles.card}>
      <Row label={connection.name} description={connection.baseUrl} onPress={onEdit} />
      <View style={styles.statusRow}>
        <View style={styles.status}>
          <View style={styles.badges}>
            <Badge label={t(`protocols.${connection.protocol}`)} />
            <Badge label={t(`connections.statuses.${status}`)} {...STATUS_BADGES[status]} />
          </View>
          {status !== 'unknown' && (
            <Text variant="caption" color="supporting">
              {t('connections.checkedAt', { time: formatReadingTime(lastCheckedAt, Date.now()) })}
            </Text>
          )}
        </View>
        <Button
          label={t('connections.test')}
          variant="secondary"
          isBusy={isTesting}
          onPress={runTest}
        />
      </View>
      {Boolean(message) && <Banner message={message} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 8 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  status: { flex: 1, gap: 4 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
