import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { formatMeasurementInput, parseMeasurement } from '../../domain/validation/measurementSchema';
import { useUnitSystem } from '../../hooks/storeHooks';
import { MIN_TARGET_SIZE, palette, typeScale } from '../../theme';
import { IconAction } from '../common/IconAction';
import { LabelledSection } from '../common/LabelledSection';
import { HorizontalStack } from '../common/Stacks';
import { CARD_STYLE } from '../common/SurfaceCard';
import { FieldError } from './FieldError';
import { TEXT_INPUT_THEME } from './TextField';

export function CountStepper(): ReactElement {
  const { field, fieldState } = useController({ name: 'count' });
  const units = useUnitSystem();
  const count = Math.floor(parseMeasurement(field.value, 'count') ?? 0);
  const setText = (text: string): void => field.onChange({ text, units });
  return (
    <LabelledSection label="How many">
      <HorizontalStack style={styles.stepper}>
        <IconAction
          icon="minus"
          label="One fewer"
          isFilled
          isDisabled={count <= 1}
          onPress={() => setText(String(count - 1))}
          style={styles.button}
        />
        <TextInput
          {...TEXT_INPUT_THEME}
          aria-label="Count"
          inputMode="numeric"
          selectTextOnFocus
          value={formatMeasurementInput(field.value, 'count', units)}
          onChangeText={setText}
          style={styles.input}
        />
        <IconAction
          icon="plus"
          label="One more"
          isFilled
          onPress={() => setText(String(Math.max(1, count + 1)))}
          style={styles.button}
        />
      </HorizontalStack>
      <FieldError message={fieldState.error?.message} />
    </LabelledSection>
  );
}

const styles = StyleSheet.create({
  stepper: { ...CARD_STYLE, padding: 8 },
  button: { width: 80 },
  input: {
    ...typeScale.figure,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    textAlign: 'center',
    color: palette.onSurface,
  },
});
