import type { ReactNode } from 'react';
import { useServiceContext } from '../../context/ServicesContext';
import { useIsPro } from '../../hooks/storeHooks';
import { LockedFeatureCard } from './LockedFeatureCard';

/** The Pro parts of a day's conditions, for the free tier. A build without a weather server does not offer weather. */
export function LockedConditionsCards({ onUpgraded }: { onUpgraded?(): void }): ReactNode {
  const { weatherSource } = useServiceContext();
  if (useIsPro()) return null;
  return (
    <>
      <LockedFeatureCard
        feature="solunar"
        icon="moon-waxing-crescent"
        title="Solunar periods"
        description="The day's major and minor feeding windows."
      />
      {weatherSource && (
        <LockedFeatureCard
          feature="weather"
          icon="chart-bell-curve-cumulative"
          title="Weather timeline"
          description="Pressure and wind by the hour, with every trip's weather filled in for you."
          onUpgraded={onUpgraded}
        />
      )}
    </>
  );
}
