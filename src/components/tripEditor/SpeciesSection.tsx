import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getSpeciesProfile, listSuggestedSpecies } from '../../domain/species';
import type { TripFormValues } from '../../domain/validation/tripFormSchema';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { SELECTED_STYLE } from '../common/ChoiceChip';
import { LabelledSection } from '../common/LabelledSection';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack } from '../common/Stacks';
import { CARD_STYLE } from '../common/SurfaceCard';
import { FieldError } from '../form/FieldError';
import { SpeciesSheet } from '../form/SpeciesSheet';

export function SpeciesSection({ huntedSpecies }: { huntedSpecies: string[] }): ReactElement {
  const { field, fieldState } = useController<TripFormValues, 'targetSpecies'>({ name: 'targetSpecies' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderTile(name: string): ReactElement {
    const isSelected = name === field.value;
    const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
    return (
      <PressTarget
        key={name}
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => field.onChange(name)}
        style={[styles.tile, isSelected && SELECTED_STYLE]}
      >
        <AppIcon icon={{ game: getSpeciesProfile(name).icon }} size={30} color={color} />
        <AppText
          variant="captionStrong"
          color={color}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        >
          {name}
        </AppText>
      </PressTarget>
    );
  }

  return (
    <LabelledSection
      label="Target species"
      action={{ label: 'All species', onPress: () => setIsSheetOpen(true) }}
    >
      <HorizontalStack role="radiogroup" aria-label="Target species" style={styles.tiles}>
        {listSuggestedSpecies(huntedSpecies, field.value).map(renderTile)}
      </HorizontalStack>
      <FieldError message={fieldState.error?.message} />
      {isSheetOpen && (
        <SpeciesSheet
          selectedName={field.value}
          onSelect={field.onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </LabelledSection>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    ...CARD_STYLE,
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 8,
  },
});
