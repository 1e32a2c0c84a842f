// The demo's codes, to scan from another phone or to tap when there is no camera.
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { Card, EmptyState, IconButton, Screen, Text } from '../components/kit';
import { QrCode } from '../components/scan/QrCode';
import { GAP } from '../constants/layout';
import { useOpenPoi } from '../hooks/useOpenPoi';
import { t } from '../locales';
import { selectActiveWorkspace } from '../store/selectors';
import { buildPayload } from '../utils/codePayload';

export default function SampleCodesScreen() {
  const workspace = useSelector(selectActiveWorkspace);
  const openPoi = useOpenPoi();

  if (!workspace?.isDemo) {
    return (
      <Screen title={t('sampleCodes.title')} isScrollable={false}>
        <EmptyState
          icon="qr-code-outline"
          title={t('sampleCodes.demoOnlyTitle')}
          message={t('sampleCodes.demoOnly')}
        />
      </Screen>
    );
  }

  const printButton = (
    <IconButton
      icon="print-outline"
      label={t('sampleCodes.print')}
      onPress={() => router.push('/code-sheet')}
    />
  );
  return (
    <Screen title={t('sampleCodes.title')} subtitle={workspace.name} actions={printButton}>
      <Text variant="note" color="supporting">
        {t('sampleCodes.hint')}
      </Text>
      <View style={styles.grid}>
        {workspace.pois.map((poi) => (
          <Card
            key={poi.id}
            aria-label={t('sampleCodes.open', { name: poi.name, code: poi.codeValue })}
            onPress={() => openPoi(poi)}
            style={styles.card}
          >
            <QrCode text={buildPayload(workspace.id, poi.codeValue)} />
            <Text variant="bodyStrong" style={styles.name}>
              {poi.name}
            </Text>
            <Text variant="mono" color="supporting">
              {poi.codeValue}
            </Text>
          </Card>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  card: { flexGrow: 1, flexBasis: '22%', minWidth: 136, alignItems: 'center', gap: 4, padding: 12 },
  name: { textAlign: 'center' },
});
