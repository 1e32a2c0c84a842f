// The error or hint under a field.
import { Text } from './Text';

export function FieldMessage({ error, hint, ref }) {
  const errorProps = error && { role: 'alert', color: 'danger' };
  return (
    <Text ref={ref} variant="caption" color="supporting" {...errorProps}>
      {error || hint}
    </Text>
  );
}
