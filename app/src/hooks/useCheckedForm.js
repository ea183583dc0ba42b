import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

/** A form's values: the record's where it has them, and otherwise the blank form's. */
export const formValues = (blank, record) =>
  Object.fromEntries(Object.entries(blank).map(([name, value]) => [name, record?.[name] ?? value]));

/**
 * A form checked by `schemaFor(typedValues)`. It follows `values` as they reload, except in fields
 * that were typed in. `save(checked, changed)` gets all the values and the changed ones; what it
 * throws is shown beside its field, or else as the form's `problem`.
 */
export function useCheckedForm(schemaFor, values, save) {
  const form = useForm({
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    resolver: (typed, ...rest) => zodResolver(schemaFor(typed))(typed, ...rest),
  });
  const { dirtyFields, errors, isDirty } = form.formState;
  // The library's own flag drops when the values reload, which a save makes them do.
  const [isSubmitting, setSubmitting] = useState(false);

  async function saveChecked(checked) {
    const changed = Object.fromEntries(
      Object.entries(checked).filter(([name]) => dirtyFields[name]),
    );
    setSubmitting(true);
    try {
      await save(checked, changed);
      form.reset(undefined, {
        keepDirtyValues: false,
        keepIsSubmitted: false,
        keepFieldsRef: true,
      });
    } catch (error) {
      const named = Object.entries(error.fields ?? {}).filter(([name]) => name in values);
      for (const [name, message] of named.length ? named : [['root', error.message]])
        form.setError(name, { message });
    }
    setSubmitting(false);
  }

  const submit = () => isSubmitting || form.handleSubmit(saveChecked)();
  return { ...form, submit, isDirty, isSubmitting, problem: errors.root?.message };
}
