import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SingleChoiceChips, type ChipOptions } from '../common/ChipGroups';
import { LabelledSection } from '../common/LabelledSection';

interface Props<Value extends string> extends ChipOptions<Value> {
  name: string;
  /** By default, pressing the selected chip clears the field. */
  keepsSelection?: boolean;
  onChange?(): void;
}

export function ChoiceField<Value extends string>({
  name,
  keepsSelection,
  onChange,
  ...chipOptions
}: Props<Value>): ReactElement {
  const { field } = useController({ name });
  function selectOption(option: Value): void {
    field.onChange(option === field.value && !keepsSelection ? null : option);
    onChange?.();
  }
  return (
    <LabelledSection label={chipOptions.label}>
      <SingleChoiceChips {...chipOptions} value={field.value} onSelect={selectOption} />
    </LabelledSection>
  );
}
