import type { ReactElement, ReactNode } from 'react';
import { capitalizeFirst } from '../../domain/text';
import type { IconSource } from './AppIcon';
import { ChoiceChip } from './ChoiceChip';
import { HorizontalStack } from './Stacks';

export interface ChipOptions<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly Value[];
  getLabel?(option: Value): string;
  getIcon?(option: Value): IconSource;
}

interface SingleChoiceProps<Value extends string> extends ChipOptions<Value> {
  value: Value | null;
  /** Also called for the selected chip, so that an optional field can clear itself. */
  onSelect(option: Value): void;
}

interface MultiChoiceProps<Value extends string> extends ChipOptions<Value> {
  values: readonly Value[];
  onChange(values: Value[]): void;
  /** Follows the last chip. */
  children?: ReactNode;
}

export function SingleChoiceChips<Value extends string>({
  label,
  options,
  getLabel = capitalizeFirst,
  getIcon,
  value,
  onSelect,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <HorizontalStack wraps role="radiogroup" aria-label={label}>
      {options.map(option => (
        <ChoiceChip
          key={option}
          role="radio"
          label={getLabel(option)}
          icon={option === value ? 'check' : getIcon?.(option)}
          isSelected={option === value}
          onPress={() => onSelect(option)}
        />
      ))}
    </HorizontalStack>
  );
}

export function MultiChoiceChips<Value extends string>({
  label,
  options,
  getLabel = capitalizeFirst,
  getIcon,
  values,
  onChange,
  children,
}: MultiChoiceProps<Value>): ReactElement {
  function toggleOption(option: Value): void {
    onChange(values.includes(option) ? values.filter(value => value !== option) : [...values, option]);
  }
  return (
    <HorizontalStack wraps role="group" aria-label={label}>
      {options.map(option => (
        <ChoiceChip
          key={option}
          role="checkbox"
          label={getLabel(option)}
          icon={values.includes(option) ? 'check' : getIcon?.(option)}
          isSelected={values.includes(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
      {children}
    </HorizontalStack>
  );
}
