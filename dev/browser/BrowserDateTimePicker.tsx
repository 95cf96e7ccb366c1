import { useRef, type CSSProperties, type ReactElement } from 'react';
import { ActionButton } from '../../src/components/common/ActionButton';
import { ModalSheet } from '../../src/components/common/ModalSheet';
import { fontFamilies, palette, radii } from '../../src/theme';
import type { DateTimePickerProps } from '../../src/types/capabilities/device';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  function confirmValue(): void {
    if (inputRef.current?.reportValidity()) onConfirm(inputRef.current.value);
  }
  return (
    <ModalSheet title={title} onDismiss={onCancel}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={title}
        required
        min="1900-01-01"
        max="2100-12-31"
        defaultValue={value}
        style={inputStyle}
      />
      <ActionButton label="Done" onPress={confirmValue} />
    </ModalSheet>
  );
}

const inputStyle: CSSProperties = {
  padding: 16,
  font: `22px ${fontFamilies.semiBold}`,
  color: palette.onSurface,
  colorScheme: 'dark',
  background: palette.background,
  border: `1px solid ${palette.outline}`,
  borderRadius: radii.field,
};
