// A round icon switch in the recorder's bar. `label` is its accessible name. It is filled when on,
// so that it still reads as on while it is disabled.
import { createThemedStyles } from '../../contexts/ThemeContext';
import { IconButton } from '../kit';

export function ToolSwitch({ isOn, ...props }) {
  const styles = useStyles();
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      color={isOn ? 'onFill' : 'text'}
      style={isOn && styles.on}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The border separates adjacent switches without shrinking their touch targets.
  on: { borderWidth: 3, borderColor: colors.card, backgroundColor: colors.primary },
}));
