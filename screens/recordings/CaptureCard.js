// A capture in the Recordings list.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Badge, Button, Card, Text, Touchable } from '../../components/kit';
import { Thumbnail } from '../../components/recordings/Thumbnail';
import { UploadBadge, describeUploadStatus } from '../../components/recordings/UploadBadge';
import { GAP, GUTTER } from '../../constants/layout';
import { useFileUri } from '../../hooks/useFileUri';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { t } from '../../locales';
import { queueUpload } from '../../store/uploads/queue';
import { describeCaptureFormat, formatCaptureDate } from '../../utils/captureText';
import { openCapture } from './captureFeedback';

const KIND_ICONS = { video: 'videocam-outline', snapshot: 'image-outline' };

export default memo(function CaptureCard({ capture }) {
  const dispatch = useDispatch();
  const status = useUploadStatus(capture);
  const { id, kind, title, poiName, note } = capture;
  const { uri } = useFileUri(kind === 'video' ? capture.thumbnailPath : capture.localPath);
  const date = formatCaptureDate(capture.createdAt);
  const format = describeCaptureFormat(capture);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[title, poiName, date, format, describeUploadStatus(status)].join(', ')}
        onPress={() => openCapture(id)}
        style={styles.content}
      >
        <View style={styles.summary}>
          <Thumbnail uri={uri} icon={KIND_ICONS[kind]} />
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="note" numberOfLines={1}>
              {poiName}
            </Text>
            <Text variant="caption" color="supporting">
              {date}
            </Text>
          </View>
        </View>
        {Boolean(note) && (
          <Text variant="note" color="supporting" numberOfLines={2}>
            {note}
          </Text>
        )}
        <View style={styles.badges}>
          <Badge tone="supporting" icon={KIND_ICONS[kind]} label={format} />
          <UploadBadge status={status} />
        </View>
      </Touchable>
      {status.phase === 'failed' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => dispatch(queueUpload(id))}
          style={styles.retry}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: GAP },
  content: { gap: 10, padding: GUTTER },
  summary: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  retry: { margin: GUTTER, marginTop: 0 },
});
