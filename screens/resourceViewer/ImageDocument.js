// A picture, such as a wiring diagram. Buttons zoom it, because pinching is unreliable in gloves.
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { IconButton } from '../../components/kit';
import { GUTTER } from '../../constants/layout';
import { t } from '../../locales';

const MAX_ZOOM = 5;

export default function ImageDocument({ title, uri, onError }) {
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [zoom, setZoom] = useState(1);
  const width = Math.min(viewSize.width, viewSize.height * aspectRatio) * zoom;

  return (
    <>
      <ScrollView
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
      >
        <ScrollView
          horizontal
          tabIndex={0}
          style={styles.horizontalScroll}
          contentContainerStyle={styles.content}
        >
          <Image
            accessible
            accessibilityLabel={title}
            source={{ uri }}
            contentFit="contain"
            style={{ width, height: width / aspectRatio }}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={onError}
          />
        </ScrollView>
      </ScrollView>
      <View style={styles.zoomBar}>
        <IconButton
          icon="remove-circle-outline"
          size={32}
          label={t('viewer.zoomOut')}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          icon="add-circle-outline"
          size={32}
          label={t('viewer.zoomIn')}
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  horizontalScroll: { flexGrow: 0 },
  zoomBar: { flexDirection: 'row', justifyContent: 'center', gap: GUTTER, padding: 4 },
});
