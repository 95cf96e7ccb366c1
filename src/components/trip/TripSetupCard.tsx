import type { ReactElement } from 'react';
import { DIRECTION_NAMES } from '../../data/enumLabels';
import { formatLatLon } from '../../domain/geography';
import { capitalizeFirst } from '../../domain/text';
import type { Trip } from '../../types/entities';
import { FactsCard } from '../common/FactsCard';

export function TripSetupCard({ trip }: { trip: Trip }): ReactElement {
  const facts = {
    Terrain: trip.terrain && capitalizeFirst(trip.terrain),
    Stand: trip.standType && capitalizeFirst(trip.standType),
    Wind: trip.windDir && capitalizeFirst(DIRECTION_NAMES[trip.windDir]),
    Visibility: trip.visibility && capitalizeFirst(trip.visibility),
    Calls: trip.calls.join(', '),
    Rattling: trip.rattling !== null && (trip.rattling ? 'Yes' : 'No'),
    Scents: trip.scents.join(', '),
    Decoys: trip.decoys.join(', '),
    Coordinates: trip.locationName !== null && formatLatLon(trip),
  };
  return <FactsCard title="Setup" facts={facts} />;
}
