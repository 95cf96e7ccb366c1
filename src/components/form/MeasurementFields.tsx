import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { replaceFraction, toggleMinusSign } from '../../domain/units/parseTypedNumber';
import { DISPLAY_UNITS, isMeasuredInInches } from '../../domain/units/unitDefinitions';
import {
  getMeasurementLabel,
  MEASUREMENT_RULES,
  type MeasurementName,
} from '../../domain/validation/measurementRules';
import { formatMeasurementInput } from '../../domain/validation/measurementSchema';
import { useUnitSystem } from '../../hooks/storeHooks';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TARGET_SIZE, palette } from '../../theme';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { EighthsSheet } from './EighthsSheet';
import { TextField } from './TextField';

interface Props {
  names: readonly MeasurementName[];
  /** The path of the object that holds the fields, with its trailing period. */
  pathPrefix?: string;
}

function AccessoryKey({
  text,
  label,
  onPress,
}: {
  text: string;
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <PressTarget aria-label={label} onPress={onPress} style={styles.accessoryKey}>
      <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
        {text}
      </AppText>
    </PressTarget>
  );
}

function MeasurementField({ name, path }: { name: MeasurementName; path: string }): ReactElement {
  const { field, fieldState } = useController({ name: path });
  const units = useUnitSystem();
  const [isChoosingEighths, setIsChoosingEighths] = useState(false);
  const label = getMeasurementLabel(MEASUREMENT_RULES[name], units);
  const { quantity, minimum } = MEASUREMENT_RULES[name];
  const { symbol } = DISPLAY_UNITS[quantity][units];
  const text = formatMeasurementInput(field.value, quantity, units);
  const setText = (nextText: string): void => field.onChange({ text: nextText, units });
  // A phone's decimal keypad has neither fractions nor a minus sign.
  const offersEighths = isMeasuredInInches(quantity, units);
  const offersMinus = minimum < 0;

  const trailing = (
    <>
      <AppText
        aria-hidden
        color="caption"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={styles.symbol}
      >
        {symbol}
      </AppText>
      {offersEighths && (
        <AccessoryKey text="x/8" label={`Eighths for ${label}`} onPress={() => setIsChoosingEighths(true)} />
      )}
      {offersMinus && (
        <AccessoryKey text="+/−" label="Above or below zero" onPress={() => setText(toggleMinusSign(text))} />
      )}
    </>
  );
  return (
    <View style={styles.cell}>
      <TextField
        label={label}
        accessibilityHint={symbol}
        inputMode={quantity === 'count' ? 'numeric' : 'decimal'}
        value={text}
        onChangeText={setText}
        errorMessage={fieldState.error?.message}
        trailing={trailing}
      />
      {isChoosingEighths && (
        <EighthsSheet
          title={label}
          wholeText={replaceFraction(text, '')}
          onSelect={glyph => setText(replaceFraction(text, glyph))}
          onDismiss={() => setIsChoosingEighths(false)}
        />
      )}
    </View>
  );
}

/** Numeric fields in two columns, in the hunter's units. */
export function MeasurementFields({ names, pathPrefix = '' }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {names.map(name => (
        <MeasurementField key={name} name={name} path={pathPrefix + name} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -4 },
  cell: { flexBasis: '50%', flexGrow: 1, minWidth: 160, paddingHorizontal: 4 },
  symbol: { marginLeft: -8, paddingRight: 8 },
  accessoryKey: {
    width: MIN_TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surfaceVariant,
  },
});
