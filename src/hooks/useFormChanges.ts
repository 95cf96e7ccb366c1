import { useFormContext, type FieldValues, type Path } from 'react-hook-form';

type ApplyChanges<Values> = (changes: Partial<Values>, options?: { isAutomatic: boolean }) => void;

/** Returns a function that sets several fields. An automatic change does not count as unsaved input. */
export function useFormChanges<Values extends FieldValues>(): ApplyChanges<Values> {
  const { setValue, getValues, getFieldState, trigger } = useFormContext<Values>();
  return (changes, { isAutomatic } = { isAutomatic: false }) => {
    const entries = Object.entries(changes) as [Path<Values>, Values[string]][];
    entries
      .filter(([name, value]) => value !== getValues(name))
      .forEach(([name, value]) => setValue(name, value, { shouldDirty: !isAutomatic }));
    const invalidNames = entries.map(([name]) => name).filter(name => getFieldState(name).invalid);
    if (invalidNames.length > 0) trigger(invalidNames);
  };
}
