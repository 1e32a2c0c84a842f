// The error or hint of a field that is not a text input.
import { Text } from '../kit';

export function FieldMessage({ error, hint, ref }) {
  const errorProps = error && { role: 'alert', color: 'danger' };
  return (
    <Text ref={ref} variant="caption" color="supporting" {...errorProps}>
      {error || hint}
    </Text>
  );
}
