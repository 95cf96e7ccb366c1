import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { TripFormValues } from '../../domain/validation/tripFormSchema';
import { ChoiceChip } from '../common/ChoiceChip';
import { HorizontalStack } from '../common/Stacks';
import { NameField } from '../form/NameField';

export function LocationNameFields(): ReactElement {
  const { field } = useController<TripFormValues, 'savesAsSpot'>({ name: 'savesAsSpot' });
  return (
    <HorizontalStack wraps style={styles.row}>
      <View style={styles.name}>
        <NameField name="locationName" label="Location name" isLabelHidden placeholder="Name this place" />
      </View>
      <ChoiceChip
        role="checkbox"
        label="Save as spot"
        icon={field.value ? 'check' : 'star-outline'}
        isSelected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  name: { flexGrow: 1, flexBasis: 150 },
});
