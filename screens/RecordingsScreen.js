// The list of recordings and snapshots.
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState, Screen } from '../components/kit';
import { CONTENT_COLUMN } from '../constants/layout';
import { t } from '../locales';
import { selectVisibleCaptures } from '../store/captures';
import CaptureCard from './recordings/CaptureCard';
import UnsavedRecordingCard from './recordings/UnsavedRecordingCard';

const renderCapture = ({ item }) => <CaptureCard capture={item} />;

export default function RecordingsScreen() {
  const captures = useSelector(selectVisibleCaptures);
  return (
    <Screen isTab isScrollable={false} title={t('recordings.title')}>
      <UnsavedRecordingCard style={styles.unsavedRecording} />
      {captures.length === 0 ? (
        <EmptyState
          icon="videocam-outline"
          title={t('recordings.empty')}
          message={t('recordings.emptyHint')}
        />
      ) : (
        <FlatList
          data={captures}
          renderItem={renderCapture}
          initialNumToRender={6}
          windowSize={5}
          contentContainerStyle={CONTENT_COLUMN}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  unsavedRecording: { ...CONTENT_COLUMN, paddingBottom: 0 },
});
