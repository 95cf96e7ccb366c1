import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapWind } from '../../domain/map/mapWind';
import { capitalizeFirst } from '../../domain/text';
import { formatMeasurement } from '../../domain/units/measurementLabels';
import { useUnitSystem } from '../../hooks/storeHooks';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TARGET_SIZE, radii } from '../../theme';
import { WIND_DIRECTIONS, type UnitSystem, type WindDirection } from '../../types/enums';
import { ActionButton } from '../common/ActionButton';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { ModalSheet } from '../common/ModalSheet';
import { PressTarget } from '../common/PressTarget';
import { CompassPicker } from '../form/CompassPicker';
import { FLOATING_STYLE } from './floatingStyle';

interface Props {
  wind: MapWind | null;
  manualWindDir: WindDirection | null;
  onChange(manualWindDir: WindDirection | null): void;
}

function formatWindLabel({ windDir, windSpeedKph }: MapWind, units: UnitSystem): string {
  return windDir === 'calm' || windSpeedKph === null
    ? capitalizeFirst(windDir)
    : `${windDir} ${formatMeasurement(windSpeedKph, 'speed', units, 0)}`;
}

function WindArrow({ downwindBearingDeg }: { downwindBearingDeg: number | null }): ReactElement {
  if (downwindBearingDeg === null) return <AppIcon icon="weather-windy" size={22} color="weather" />;
  return (
    <View style={{ transform: [{ rotate: `${downwindBearingDeg}deg` }] }}>
      <AppIcon icon="arrow-up-thick" size={22} color="primary" />
    </View>
  );
}

/** Shows the wind behind the scent cone, and lets the hunter set it. */
export function MapWindControl({ wind, manualWindDir, onChange }: Props): ReactElement {
  const units = useUnitSystem();
  const [isOpen, setIsOpen] = useState(false);
  const label = wind ? formatWindLabel(wind, units) : 'Set wind';

  function selectWindDir(windDir: WindDirection | null): void {
    setIsOpen(false);
    onChange(windDir);
  }

  return (
    <>
      <PressTarget
        aria-label={wind ? `Wind ${label}, ${wind.sourceLabel}` : label}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        <WindArrow downwindBearingDeg={wind?.downwindBearingDeg ?? null} />
        <AppText variant="bodyStrong" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {label}
        </AppText>
        {wind && (
          <AppText variant="caption" color="caption" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
            {wind.sourceLabel}
          </AppText>
        )}
      </PressTarget>
      {isOpen && (
        <ModalSheet title="Wind" onDismiss={() => setIsOpen(false)}>
          <CompassPicker
            label="Wind from"
            options={WIND_DIRECTIONS}
            value={wind?.windDir ?? null}
            hint="The gold cone shows which way your scent blows."
            onChange={selectWindDir}
          />
          {manualWindDir && (
            <ActionButton variant="secondary" label="Clear my wind" onPress={() => selectWindDir(null)} />
          )}
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...FLOATING_STYLE,
    minHeight: MIN_TARGET_SIZE,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 16,
    borderRadius: radii.round,
  },
});
