// The pen's floating controls: colour, undo and clear.
import { useState } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW, TOUCH_TARGET } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { IconButton, Touchable } from '../kit';
import { PenColorDialog } from './PenColorDialog';

export function PenToolbar({ color, hasStrokes, onColorChange, onUndo, onClear }) {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const strokeActionProps = { color: 'text', disabled: !hasStrokes };
  return (
    <View style={styles.toolbar}>
      <Touchable
        aria-label={t('recorder.penColor')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.colorButton}
      >
        <View style={[styles.swatch, { backgroundColor: color }]} />
      </Touchable>
      <IconButton
        icon="arrow-undo-outline"
        label={t('recorder.undo')}
        onPress={onUndo}
        {...strokeActionProps}
      />
      <IconButton
        icon="trash-outline"
        label={t('recorder.clear')}
        onPress={onClear}
        {...strokeActionProps}
      />
      {isPickerOpen && (
        <PenColorDialog
          color={color}
          onChange={onColorChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: TOUCH_TARGET,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  colorButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 10 },
  swatch: { flex: 1, borderWidth: 1, borderColor: colors.faint, borderRadius: TOUCH_TARGET },
}));
