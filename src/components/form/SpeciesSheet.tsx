import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPECIES_CATEGORIES } from '../../data/speciesCatalog';
import { isNewSpeciesName, searchSpecies } from '../../domain/species';
import { speciesSchema } from '../../domain/validation/fieldSchemas';
import { useListTargetSpeciesQuery } from '../../store/tripEndpoints';
import { GUTTER, palette } from '../../theme';
import { IconDisc } from '../common/IconDisc';
import { LabelledSection } from '../common/LabelledSection';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { OptionRow } from '../common/OptionSheet';
import { SearchField } from '../common/SearchField';
import { FieldError } from './FieldError';

interface Props {
  selectedName: string;
  onSelect(speciesName: string): void;
  onDismiss(): void;
}

function CustomSpeciesRow({ query, onSelect }: Pick<Props, 'onSelect'> & { query: string }): ReactElement {
  const { data: name, error } = speciesSchema.safeParse(query);
  if (name === undefined) {
    return (
      <View style={styles.inset}>
        <FieldError message={error.issues[0]?.message} />
      </View>
    );
  }
  return (
    <ListRow
      title={`Add “${name}”`}
      subtitle="As your own species"
      leading={<IconDisc icon="plus" />}
      trailing={null}
      onPress={() => onSelect(name)}
    />
  );
}

export function SpeciesSheet({ selectedName, onSelect, onDismiss }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const { data: huntedNames = [] } = useListTargetSpeciesQuery();
  const usedNames = [...new Set([...huntedNames, selectedName])].filter(Boolean);
  const matches = searchSpecies(query, usedNames);

  function selectSpecies(speciesName: string): void {
    onDismiss();
    onSelect(speciesName);
  }

  return (
    <ModalSheet
      title="Species"
      isFlush
      onDismiss={onDismiss}
      searchField={
        <SearchField
          placeholder="Search or add a species"
          onChangeText={setQuery}
          style={styles.searchField}
        />
      }
    >
      {SPECIES_CATEGORIES.filter(category => matches.some(profile => profile.category === category)).map(
        category => (
          <View key={category}>
            <View style={styles.inset}>
              <LabelledSection label={category} />
            </View>
            {matches
              .filter(profile => profile.category === category)
              .map(({ name, icon }) => (
                <OptionRow
                  key={name}
                  label={name}
                  icon={{ game: icon }}
                  isSelected={name === selectedName}
                  onPress={() => selectSpecies(name)}
                />
              ))}
          </View>
        ),
      )}
      {isNewSpeciesName(query, usedNames) && <CustomSpeciesRow query={query} onSelect={selectSpecies} />}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  searchField: { backgroundColor: palette.background },
  inset: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
