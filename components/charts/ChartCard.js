// The frame of a chart: its title, and a marker while none of its data is live.
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { Badge, Card, Text } from '../kit';

export const CHART_CARD_PADDING = 14;

export function ChartCard({ chart, isLive, children }) {
  return (
    <Card testID={`${chart.kind}-chart`} style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="bodyStrong" style={styles.title}>
          {chart.title}
        </Text>
        {!isLive && <Badge tone="supporting" icon="time" label={t('charts.notLive')} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: CHART_CARD_PADDING },
  header: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
