import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatSeasonFilter, formatSpeciesFilter } from '../../domain/patterns/groupLabels';
import { getSpeciesProfile } from '../../domain/species';
import { useListTargetSpeciesQuery } from '../../store/tripEndpoints';
import { useListSeasonStartYearsQuery } from '../../store/tripListEndpoints';
import { GUTTER } from '../../theme';
import type { PatternFilter } from '../../types/patterns';
import type { IconSource } from '../common/AppIcon';
import { ChoiceChip } from '../common/ChoiceChip';
import { OptionSheet } from '../common/OptionSheet';
import { HorizontalStack } from '../common/Stacks';

interface Props {
  filter: PatternFilter;
  onChange(filter: PatternFilter): void;
}

interface SheetProps extends Props {
  onDismiss(): void;
}

function getSpeciesIcon(species: string | null): IconSource {
  return species === null ? 'paw' : { game: getSpeciesProfile(species).icon };
}

function SpeciesFilterSheet({ filter, onChange, onDismiss }: SheetProps): ReactElement {
  const { data: speciesNames = [] } = useListTargetSpeciesQuery();
  return (
    <OptionSheet
      title="Species"
      options={[null, ...speciesNames].map(value => ({
        value,
        label: formatSpeciesFilter(value),
        icon: getSpeciesIcon(value),
      }))}
      selectedValue={filter.species}
      onSelect={species => onChange({ ...filter, species })}
      onDismiss={onDismiss}
    />
  );
}

function SeasonFilterSheet({ filter, onChange, onDismiss }: SheetProps): ReactElement {
  const { data: startYears = [] } = useListSeasonStartYearsQuery();
  return (
    <OptionSheet
      title="Season"
      options={[null, ...startYears].map(value => ({ value, label: formatSeasonFilter(value) }))}
      selectedValue={filter.seasonStartYear}
      onSelect={seasonStartYear => onChange({ ...filter, seasonStartYear })}
      onDismiss={onDismiss}
    />
  );
}

export function PatternFilterBar({ filter, onChange }: Props): ReactElement {
  const [openSheet, setOpenSheet] = useState<'species' | 'season' | null>(null);
  const sheetProps = { filter, onChange, onDismiss: () => setOpenSheet(null) };
  const speciesLabel = formatSpeciesFilter(filter.species);
  const seasonLabel = formatSeasonFilter(filter.seasonStartYear);
  return (
    <HorizontalStack wraps style={styles.bar}>
      <ChoiceChip
        hasMenu
        label={speciesLabel}
        accessibilityLabel={`Species: ${speciesLabel}`}
        icon={getSpeciesIcon(filter.species)}
        isSelected={filter.species !== null}
        onPress={() => setOpenSheet('species')}
      />
      <ChoiceChip
        hasMenu
        label={seasonLabel}
        accessibilityLabel={`Season: ${seasonLabel}`}
        isSelected={filter.seasonStartYear !== null}
        onPress={() => setOpenSheet('season')}
      />
      {openSheet === 'species' && <SpeciesFilterSheet {...sheetProps} />}
      {openSheet === 'season' && <SeasonFilterSheet {...sheetProps} />}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingBottom: 12 },
});
