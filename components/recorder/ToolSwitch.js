// A round icon switch in the recorder's bar. `label` is its accessible name. It is filled when on,
// so that it still reads as on while it is disabled.
import { useTheme } from '../../contexts/ThemeContext';
import { IconButton } from '../kit';

export function ToolSwitch({ isOn, ...props }) {
  const { colors } = useTheme();
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      color={isOn ? 'onFill' : 'text'}
      style={isOn && { backgroundColor: colors.primary }}
      {...props}
    />
  );
}
