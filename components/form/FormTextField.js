// A TextField bound to the field `name` of the enclosing form.
import { useController } from 'react-hook-form';
import { TextField } from '../kit';

export function FormTextField({ name, ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
