// A Row that is a checkbox.
import { Icon, Row } from '../kit';

export function CheckboxRow({ isChecked, onChange, ...rowProps }) {
  const mark = isChecked ? (
    <Icon name="checkbox" size={26} color="primary" />
  ) : (
    <Icon name="square-outline" size={26} color="faint" />
  );
  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      trailing={mark}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
