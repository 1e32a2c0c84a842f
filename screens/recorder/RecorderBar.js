// The footer of POI Detail: Record and Snapshot, or the controls of the open recorder.
import { StyleSheet, View } from 'react-native';
import { Button, hideToast } from '../../components/kit';
import { SnapshotTimestamp } from '../../components/recorder/SnapshotTimestamp';
import { t } from '../../locales';
import { useRecorder } from './RecorderContext';
import RecorderControls from './RecorderControls';

export default function RecorderBar() {
  const { tools, snapshot } = useRecorder();

  function openRecorder() {
    // A toast would cover the pen's controls.
    hideToast();
    tools.update({ isOpen: true });
  }

  return (
    <View>
      {tools.isOpen ? (
        <RecorderControls />
      ) : (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon="radio-button-on"
            label={t('recorder.record')}
            onPress={openRecorder}
            style={styles.action}
          />
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('recorder.snapshot')}
            isBusy={snapshot.isBusy}
            onPress={snapshot.take}
            style={styles.action}
          />
        </View>
      )}
      {snapshot.timestamp && <SnapshotTimestamp {...snapshot.timestamp} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1, paddingHorizontal: 8 },
});
