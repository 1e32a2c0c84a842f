// Creates the form of an editor. Inputs hold text, and `schema` converts it back on submit.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

function toInputValue(value) {
  return typeof value === 'number' ? String(value) : (value ?? '');
}

/** `record` gives the initial value of each field of `schema`; an absent one starts blank. */
export function useEditorForm(schema, record) {
  const entries = Object.keys(schema.shape).map((name) => [name, toInputValue(record[name])]);
  return useForm({ resolver: zodResolver(schema), defaultValues: Object.fromEntries(entries) });
}
