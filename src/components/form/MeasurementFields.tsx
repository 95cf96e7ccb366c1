import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { replaceFraction, toggleMinusSign } from '../../domain/units/parseTypedNumber';
import { DISPLAY_UNITS, isMeasuredInInches } from '../../domain/units/unitDefinitions';
import { MEASUREMENT_RULES, type MeasurementName } from '../../domain/validation/measurementRules';
import { formatMeasurementInput } from '../../domain/validation/measurementSchema';
import { useUnitSystem } from '../../hooks/storeHooks';
import { AppText } from '../common/AppText';
import { IconAction } from '../common/IconAction';
import { EighthsSheet } from './EighthsSheet';
import { TextField } from './TextField';

interface Props {
  names: readonly MeasurementName[];
  /** The path of the object that holds the fields, with its trailing period. */
  pathPrefix?: string;
}

function MeasurementField({ name, path }: { name: MeasurementName; path: string }): ReactElement {
  const { field, fieldState } = useController({ name: path });
  const units = useUnitSystem();
  const [isChoosingEighths, setIsChoosingEighths] = useState(false);
  const { label, quantity, minimum } = MEASUREMENT_RULES[name];
  const { symbol } = DISPLAY_UNITS[quantity][units];
  const text = formatMeasurementInput(field.value, quantity, units);
  const setText = (nextText: string): void => field.onChange({ text: nextText, units });
  // A phone's decimal keypad has neither fractions nor a minus sign.
  const offersEighths = isMeasuredInInches(quantity, units);
  const offersMinus = minimum < 0;

  const trailing = (
    <>
      <AppText aria-hidden color="caption" style={!offersEighths && !offersMinus && styles.lastSymbol}>
        {symbol}
      </AppText>
      {offersEighths && (
        <IconAction
          icon="fraction-one-half"
          label={`Eighths for ${label}`}
          color="primary"
          onPress={() => setIsChoosingEighths(true)}
        />
      )}
      {offersMinus && (
        <IconAction
          icon="plus-minus-variant"
          label="Above or below zero"
          color="primary"
          onPress={() => setText(toggleMinusSign(text))}
        />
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
  cell: { flexBasis: '50%', flexGrow: 1, minWidth: 132, paddingHorizontal: 4 },
  lastSymbol: { paddingRight: 12 },
});
