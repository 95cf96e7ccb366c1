import type { ReactElement, ReactNode } from 'react';
import { AppIcon, type IconSource } from './AppIcon';
import { IconDisc } from './IconDisc';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
}

interface OptionRowProps extends Omit<SheetOption<unknown>, 'value'> {
  isSelected: boolean;
  onPress(): void;
}

interface Props<Value> {
  title: string;
  options: SheetOption<Value>[];
  selectedValue?: Value;
  onSelect(value: NoInfer<Value>): void;
  /** Also called after a selection. */
  onDismiss(): void;
  children?: ReactNode;
}

export function OptionRow({ label, description, icon, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      leading={icon && <IconDisc icon={icon} color={isSelected ? 'secondary' : 'sign'} />}
      trailing={isSelected ? <AppIcon icon="check-circle" color="secondary" /> : null}
      onPress={onPress}
    />
  );
}

export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onDismiss,
  children,
}: Props<Value>): ReactElement {
  function selectValue(value: Value): void {
    onDismiss();
    onSelect(value);
  }
  return (
    <ModalSheet title={title} isFlush onDismiss={onDismiss}>
      {options.map(({ value, ...option }) => (
        <OptionRow
          key={String(value)}
          {...option}
          isSelected={value === selectedValue}
          onPress={() => selectValue(value)}
        />
      ))}
      {children}
    </ModalSheet>
  );
}
