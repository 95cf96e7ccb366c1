import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { getSpeciesProfile, listAnimalClasses } from '../../domain/species';
import type { AnimalFormValues } from '../../domain/validation/fieldRecordSchemas';
import { useFormChanges } from '../../hooks/useFormChanges';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { ChoiceField } from '../form/ChoiceField';
import { SpeciesSheet } from '../form/SpeciesSheet';

/** The species, and the classes that follow from it. */
export function AnimalFields({ color }: { color: 'sighting' | 'harvest' }): ReactElement {
  const { control, getValues } = useFormContext<AnimalFormValues>();
  const species = useWatch({ control, name: 'species' });
  const applyChanges = useFormChanges<AnimalFormValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeSpecies(nextSpecies: string): void {
    const animalClass = getValues('animalClass');
    applyChanges({
      species: nextSpecies,
      animalClass: listAnimalClasses(nextSpecies).includes(animalClass) ? animalClass : 'unknown',
    });
  }

  const changeLabel = (
    <AppText variant="bodyStrong" color="primary">
      Change
    </AppText>
  );
  return (
    <>
      <SurfaceCard isFlush>
        <ListRow
          aria-label={`Species: ${species}, change`}
          title={species}
          subtitle="Species"
          leading={<IconDisc icon={{ game: getSpeciesProfile(species).icon }} color={color} size={48} />}
          trailing={changeLabel}
          onPress={() => setIsSheetOpen(true)}
        />
      </SurfaceCard>
      <ChoiceField name="animalClass" label="Class" options={listAnimalClasses(species)} keepsSelection />
      {isSheetOpen && (
        <SpeciesSheet
          selectedName={species}
          onSelect={changeSpecies}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
