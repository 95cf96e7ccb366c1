import type { ReactNode } from 'react';
import { formatCountedNoun } from '../../domain/text';
import { AppText } from '../common/AppText';

export function UnsetTripsFootnote({
  tripCount,
  valueName,
}: {
  tripCount: number;
  valueName: string;
}): ReactNode {
  if (tripCount === 0) return null;
  return (
    <AppText variant="caption" color="caption">
      {`Leaves out ${formatCountedNoun(tripCount, 'trip')} with no ${valueName}.`}
    </AppText>
  );
}
