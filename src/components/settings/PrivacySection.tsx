import type { ReactElement } from 'react';
import { useServiceContext } from '../../context/ServicesContext';
import { IconDisc } from '../common/IconDisc';
import { LabelledSection } from '../common/LabelledSection';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function PrivacySection(): ReactElement {
  const { weatherSource } = useServiceContext();
  return (
    <LabelledSection label="What leaves this phone">
      <RowGroup>
        <ListRow
          title="Weather"
          subtitle={
            weatherSource
              ? "The weather server gets the hours you ask about and a location rounded to a grid of about 3 miles (5 km). Like any server, it sees your phone's internet address."
              : "Nothing. This version doesn't look up weather."
          }
          leading={<IconDisc icon="weather-partly-cloudy" color="weather" />}
        />
        <ListRow
          title="Voice notes"
          subtitle="Nothing, if this phone can transcribe by itself. If it can't, Tinemark asks before your voice goes to the phone's online speech service."
          leading={<IconDisc icon="microphone-outline" color="harvest" />}
        />
        <ListRow
          title="Purchases"
          subtitle="The app store handles Pro. It gets nothing from your journal."
          leading={<IconDisc icon="storefront-outline" />}
        />
        <ListRow
          title="Backups and exports"
          subtitle="They go only where you send them, and include your exact locations."
          leading={<IconDisc icon="export-variant" color="secondary" />}
        />
      </RowGroup>
    </LabelledSection>
  );
}
