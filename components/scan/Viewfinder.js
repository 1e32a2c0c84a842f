// The full-screen camera with its crosshair, torch, zoom and actions.
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER } from '../../constants/layout';
import { CAMERA_COLORS, MAX_ZOOM_LEVEL } from '../../constants/scanning';
import { useServices } from '../../contexts/ServicesContext';
import { t } from '../../locales';
import { Caption, PillButton, RoundButton } from './CameraControls';
import { useZoom } from './useZoom';

/** An action is `{ icon, label, onPress }`. `cameraHandlers` go to the ScannerCamera service. */
export function Viewfinder({
  isActive,
  hasPermission,
  workspaceName,
  actions,
  repeatAction,
  ...cameraHandlers
}) {
  const { ScannerCamera } = useServices();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { zoomLevel, changeZoom, pinchHandlers } = useZoom();
  const safeArea = { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right };

  return (
    <View testID="viewfinder" style={styles.screen} {...pinchHandlers}>
      {isActive && <StatusBar style="light" />}
      {isActive && hasPermission && (
        <ScannerCamera
          isTorchOn={isTorchOn}
          zoom={zoomLevel / MAX_ZOOM_LEVEL}
          {...cameraHandlers}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.crosshair]}>
        <View style={[styles.crosshairLine, styles.horizontal]} />
        <View style={[styles.crosshairLine, styles.vertical]} />
      </View>
      <View style={[styles.overlay, safeArea]}>
        <View style={styles.topRow}>
          <RoundButton
            icon={isTorchOn ? 'flash' : 'flash-off'}
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            isLit={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <View style={styles.workspace}>
            <Caption role="heading" variant="noteStrong">
              {workspaceName}
            </Caption>
          </View>
          <View style={styles.zoom}>
            <RoundButton
              icon="add"
              label={t('scan.zoomIn')}
              disabled={zoomLevel === MAX_ZOOM_LEVEL}
              onPress={() => changeZoom(1)}
            />
            <RoundButton
              icon="remove"
              label={t('scan.zoomOut')}
              disabled={zoomLevel === 0}
              onPress={() => changeZoom(-1)}
            />
          </View>
        </View>
        <View style={[styles.bottom, width > height && styles.landscapeBottom]}>
          {repeatAction ? (
            <PillButton {...repeatAction} />
          ) : (
            <Caption variant="note" numberOfLines={2}>
              {t('scan.hint')}
            </Caption>
          )}
          <View style={styles.actions}>
            {actions.map((action) => (
              <PillButton key={action.label} {...action} />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CAMERA_COLORS.background },
  crosshair: { alignItems: 'center', justifyContent: 'center' },
  crosshairLine: {
    position: 'absolute',
    backgroundColor: CAMERA_COLORS.highlight,
    boxShadow: `0px 0px 2px ${CAMERA_COLORS.surface}`,
  },
  horizontal: { width: 36, height: 2 },
  vertical: { width: 2, height: 36 },
  overlay: { flex: 1, justifyContent: 'space-between', padding: GUTTER },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  workspace: { flex: 1, alignItems: 'center', paddingTop: 9 },
  zoom: { gap: 8 },
  bottom: { alignItems: 'center', gap: GAP },
  landscapeBottom: { flexDirection: 'row', justifyContent: 'space-between' },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
});
