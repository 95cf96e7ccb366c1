import { useServiceContext } from '../context/ServicesContext';
import { formatZonedDay } from '../domain/time/timeLabels';
import type { IsoInstant } from '../types/entities';

/** Returns the day of `instant` in the phone's time zone, such as "Thu, Nov 5". */
export function useDeviceDayLabel(instant: IsoInstant | null): string | null {
  const { clock } = useServiceContext();
  return instant && formatZonedDay(instant, clock.getTimeZone(), clock.getNow().toISOString());
}
