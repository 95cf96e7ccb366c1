import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatLatLon } from '../../domain/geography';
import { GUTTER } from '../../theme';
import type { Coordinates } from '../../types/entities';
import { AppText } from '../common/AppText';
import { VerticalStack } from '../common/Stacks';
import { MapCard } from './MapCard';
import { NewRecordButtons, type EditorRouteName } from './NewRecordButtons';

interface Props {
  point: Coordinates;
  onDismiss(): void;
}

export function DroppedPinCard({ point, onDismiss }: Props): ReactElement {
  const navigation = useNavigation();
  function openEditor(routeName: EditorRouteName): void {
    onDismiss();
    navigation.navigate(routeName, { coordinates: point });
  }
  return (
    <MapCard title="Dropped pin" onDismiss={onDismiss}>
      <VerticalStack gap={12} style={styles.content}>
        <AppText variant="title" selectable>
          {formatLatLon(point)}
        </AppText>
        <NewRecordButtons onPress={openEditor} />
      </VerticalStack>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER - 1, paddingBottom: 12 },
});
