// A TextField bound to the field `name` of the enclosing form.
import { TextField } from '../kit';
import { useFormField } from './FormScrollView';

export function FormTextField({ name, dependentName, ...props }) {
  const field = useFormField(name, dependentName);
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={field.error}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
