import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { DIRECTION_NAMES, SKY_LABELS } from '../../data/enumLabels';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import { parseMeasurement } from '../../domain/validation/measurementSchema';
import type { TripFormValues } from '../../domain/validation/tripFormSchema';
import { selectPullTarget, toWeatherFields } from '../../domain/weather/manualWeather';
import { formatDegrees, WEATHER_UNAVAILABLE_TEXT } from '../../domain/weather/weatherLabels';
import { toWeatherObservation } from '../../domain/weather/weatherReports';
import { getDownwindPoint, resolveTripWind } from '../../domain/wind';
import { useUnitSystem } from '../../hooks/storeHooks';
import { useFormChanges } from '../../hooks/useFormChanges';
import { useWeatherPull } from '../../hooks/useWeatherPull';
import { useFetchTripWeatherQuery } from '../../store/weatherApi';
import {
  PRESSURE_TRENDS,
  SKY_CONDITIONS,
  VISIBILITIES,
  WIND_DIRECTIONS,
  type WindDirection,
} from '../../types/enums';
import type { TripRecords } from '../../types/readModels';
import { LabelledSection } from '../common/LabelledSection';
import { NoticeBanner } from '../common/NoticeBanner';
import { SurfaceCard } from '../common/SurfaceCard';
import { ChoiceField } from '../form/ChoiceField';
import { CollapsibleSection } from '../form/CollapsibleSection';
import { CompassPicker } from '../form/CompassPicker';
import { MeasurementFields } from '../form/MeasurementFields';
import { SKY_ICONS, WeatherReadings } from '../weather/WeatherReadings';

interface Props {
  storedRecords: TripRecords | null;
  isInitiallyExpanded?: boolean;
}

function describeScentDrift(windDir: WindDirection | null): string {
  if (windDir === null) return 'Tap the direction it blows from';
  return windDir === 'calm'
    ? 'Your scent pools around you'
    : `Your scent drifts ${DIRECTION_NAMES[getDownwindPoint(windDir)]}`;
}

export function ConditionsSection({ storedRecords, isInitiallyExpanded }: Props): ReactElement {
  const { control } = useFormContext<TripFormValues>();
  const [windDir, visibility, weather, initialWeather, location, startAt] = useWatch({
    control,
    name: ['windDir', 'visibility', 'weather', 'initialWeather', 'location', 'startAt'],
  });
  const { errors } = useFormState({ control, name: 'weather' });
  const applyChanges = useFormChanges<TripFormValues>();
  const units = useUnitSystem();
  const { canPull } = useWeatherPull();
  const pullTarget = canPull
    ? selectPullTarget({ weather, initialWeather, location, startAt }, storedRecords)
    : null;
  const pull = useFetchTripWeatherQuery(pullTarget ?? skipToken);
  const observation = pullTarget && pull.currentData ? toWeatherObservation(pull.currentData) : null;
  const pullStatus =
    pullTarget && !observation && (pull.isError ? WEATHER_UNAVAILABLE_TEXT : 'Getting the weather…');

  const shownWindDir = resolveTripWind(windDir, observation);
  const { sky, tempC } = observation ?? {
    sky: weather.sky,
    tempC: parseMeasurement(weather.tempC, 'temperature'),
  };
  const summary = joinDetails([
    shownWindDir && (shownWindDir === 'calm' ? 'Calm' : `${shownWindDir} wind`),
    tempC !== null && formatDegrees(tempC, units),
    sky && SKY_LABELS[sky],
    visibility && `${capitalizeFirst(visibility)} visibility`,
    pullStatus,
  ]);

  return (
    <CollapsibleSection
      title="Wind and weather"
      summary={summary || 'Wind, visibility and conditions'}
      isInitiallyExpanded={isInitiallyExpanded}
      hasError={errors.weather !== undefined}
    >
      <LabelledSection label="Wind">
        <CompassPicker
          label="Wind from"
          options={WIND_DIRECTIONS}
          value={windDir}
          hint={describeScentDrift(windDir)}
          onChange={nextWindDir => applyChanges({ windDir: nextWindDir })}
        />
      </LabelledSection>
      {observation ? (
        <LabelledSection
          label="Weather"
          action={{ label: 'Adjust', onPress: () => applyChanges({ weather: toWeatherFields(observation) }) }}
        >
          <SurfaceCard>
            <WeatherReadings observation={observation} windDir={windDir} />
          </SurfaceCard>
        </LabelledSection>
      ) : (
        <>
          <LabelledSection label="Weather">
            {pullStatus && <NoticeBanner icon="cloud-outline" message={pullStatus} />}
            <MeasurementFields
              pathPrefix="weather."
              names={['tempC', 'windSpeedKph', 'pressureHpa', 'humidityPct']}
            />
          </LabelledSection>
          <ChoiceField name="weather.pressureTrend" label="Pressure trend" options={PRESSURE_TRENDS} />
          <ChoiceField
            name="weather.sky"
            label="Sky"
            options={SKY_CONDITIONS}
            getLabel={option => SKY_LABELS[option]}
            getIcon={option => SKY_ICONS[option]}
          />
        </>
      )}
      <ChoiceField name="visibility" label="Visibility" options={VISIBILITIES} />
    </CollapsibleSection>
  );
}
