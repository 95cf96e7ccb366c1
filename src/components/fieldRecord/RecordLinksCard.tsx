import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatLatLon, formatLocationName } from '../../domain/geography';
import { describePinOffset } from '../../domain/locationLabels';
import { formatZonedDay } from '../../domain/time/timeLabels';
import { useUnitSystem } from '../../hooks/storeHooks';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { Coordinates, Spot, Trip } from '../../types/entities';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';

interface Props {
  point: Coordinates;
  trip: Trip | null;
  spot?: Spot | null;
}

export function RecordLinksCard({ point, trip, spot }: Props): ReactElement {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const units = useUnitSystem();
  return (
    <SurfaceCard isFlush>
      {trip && (
        <ListRow
          title={formatLocationName(trip)}
          subtitle={`Trip of ${formatZonedDay(trip.startAt, trip.timeZone, trip.startAt)}`}
          leading={<IconDisc icon="notebook-outline" color="sign" />}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id }, { pop: true })}
        />
      )}
      {spot && (
        <ListRow
          title={spot.name}
          subtitle="Kept with this spot"
          leading={<IconDisc icon="map-marker-star" color="sign" />}
          onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id }, { pop: true })}
        />
      )}
      <ListRow
        title="Show on the map"
        subtitle={trip ? describePinOffset(trip, point, units) : formatLatLon(point)}
        leading={<IconDisc icon="map-outline" color="sign" />}
        onPress={() => showOnMap(point, trip?.id)}
      />
    </SurfaceCard>
  );
}
