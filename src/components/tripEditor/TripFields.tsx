import { memo, type ReactElement } from 'react';
import { HUNTING_METHODS } from '../../types/enums';
import type { TripEditorData } from '../../types/readModels';
import { DeferredContent } from '../common/DeferredContent';
import { ChoiceField } from '../form/ChoiceField';
import { NotesField } from '../form/NotesField';
import { PhotosField } from '../photo/PhotosField';
import { ConditionsSection } from './ConditionsSection';
import { SetupSection } from './SetupSection';
import { SpeciesSection } from './SpeciesSection';
import { TacticsSection } from './TacticsSection';
import { WhenSection } from './WhenSection';
import { WhereSection } from './WhereSection';

interface Props {
  data: TripEditorData;
  opensWeather?: boolean;
}

export const TripFields = memo(function TripFields({ data, opensWeather }: Props): ReactElement {
  return (
    <>
      <WhenSection />
      <WhereSection data={data} />
      <SpeciesSection huntedSpecies={data.huntedSpecies} />
      <ChoiceField name="method" label="Method" options={HUNTING_METHODS} keepsSelection />
      <DeferredContent>
        <SetupSection />
        <ConditionsSection storedRecords={data.storedRecords} isInitiallyExpanded={opensWeather} />

        <TacticsSection latestTrips={data.latestTrips} />
        <NotesField placeholder="How you got in, what you heard" />
        <PhotosField />
      </DeferredContent>
    </>
  );
});
