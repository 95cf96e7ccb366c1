import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SKY_LABELS } from '../../data/enumLabels';
import { formatWindReading } from '../../domain/recordLabels';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import { formatMagnitude } from '../../domain/units/measurementLabels';
import { DISPLAY_UNITS } from '../../domain/units/unitDefinitions';
import { formatDegrees } from '../../domain/weather/weatherLabels';
import { resolveTripWind } from '../../domain/wind';
import { useUnitSystem } from '../../hooks/storeHooks';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import type { WeatherObservation } from '../../types/entities';
import type { SkyCondition, WindDirection } from '../../types/enums';
import { AppIcon, type IconSource } from '../common/AppIcon';
import { CaptionedFigure } from '../common/CaptionedFigure';
import { HorizontalStack } from '../common/Stacks';

interface Props {
  observation: WeatherObservation;
  /** The hunter's own wind direction. */
  windDir?: WindDirection | null;
}

export const SKY_ICONS: Record<SkyCondition, IconSource> = {
  clear: 'weather-sunny',
  partly: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  rain: 'weather-pouring',
  snow: 'weather-snowy-heavy',
  fog: 'weather-fog',
};

/** Shows only the values that were observed. */
export function WeatherReadings({ observation, windDir = null }: Props): ReactElement {
  const units = useUnitSystem();
  const isSmallScreen = useIsSmallScreen();
  const { tempC, sky, windSpeedKph, pressureHpa, pressureTrend } = observation;
  const shownWindDir = resolveTripWind(windDir, observation);
  const windReading = formatWindReading(shownWindDir, windSpeedKph, units);
  const hasWindSpeed = windSpeedKph !== null && shownWindDir !== 'calm';
  return (
    <HorizontalStack gap={12}>
      {!isSmallScreen && <AppIcon icon={sky ? SKY_ICONS[sky] : 'thermometer'} size={38} color="weather" />}
      <HorizontalStack fills wraps style={styles.figures}>
        {tempC !== null && (
          <CaptionedFigure
            value={formatDegrees(tempC, units)}
            caption={sky ? SKY_LABELS[sky] : 'Temperature'}
          />
        )}
        {tempC === null && sky && <CaptionedFigure value={SKY_LABELS[sky]} caption="Sky" />}
        {windReading !== '' && (
          <CaptionedFigure
            value={windReading}
            caption={hasWindSpeed ? DISPLAY_UNITS.speed[units].symbol : 'Wind'}
          />
        )}
        {pressureHpa !== null && (
          <CaptionedFigure
            value={formatMagnitude(pressureHpa, 'pressure', units)}
            caption={joinDetails([DISPLAY_UNITS.pressure[units].symbol, pressureTrend])}
          />
        )}
        {pressureHpa === null && pressureTrend && (
          <CaptionedFigure value={capitalizeFirst(pressureTrend)} caption="Pressure" />
        )}
      </HorizontalStack>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
});
