// Picks the pen's colour. Render it only while it is open.
import { StyleSheet } from 'react-native';
import ColorPicker, { BrightnessSlider, HueSlider, Preview } from 'reanimated-color-picker';
import { GUTTER, RADII, TOUCH_TARGET } from '../../constants/layout';
import { t } from '../../locales';
import { Dialog } from '../kit';

export function PenColorDialog({ color, onChange, onClose }) {
  return (
    <Dialog
      title={t('recorder.penColor')}
      actions={[{ label: t('common.done'), onPress: onClose }]}
      onClose={onClose}
    >
      <ColorPicker
        boundedThumb
        value={color}
        sliderThickness={TOUCH_TARGET}
        thumbSize={TOUCH_TARGET}
        onCompleteJS={({ hex }) => onChange(hex)}
        style={styles.picker}
      >
        <Preview hideText hideInitialColor style={styles.preview} />
        <HueSlider accessibilityLabel={t('recorder.hue')} style={styles.slider} />
        <BrightnessSlider accessibilityLabel={t('recorder.brightness')} style={styles.slider} />
      </ColorPicker>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: { gap: GUTTER },
  preview: { height: TOUCH_TARGET, borderRadius: RADII.control },
  slider: { borderRadius: TOUCH_TARGET / 2 },
});
