import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useListSpotsQuery } from '../../store/spotEndpoints';
import { palette } from '../../theme';
import type { Coordinates } from '../../types/entities';
import type { PickedLocation } from '../../types/readModels';
import { NavigationBar } from '../common/NavigationBar';
import { PortalModal } from '../common/PortalModal';
import { QueryContent } from '../common/QueryContent';
import { VerticalStack } from '../common/Stacks';
import { LocationPickerBody } from './LocationPickerBody';

interface Props {
  title: string;
  initialCoordinates: Coordinates | null;
  onConfirm(location: PickedLocation): void;
  /** Called by the close button and by Android's back button. */
  onCancel(): void;
}

/** A full-screen map for choosing a point, shown while mounted. */
export function LocationPicker({ title, initialCoordinates, onConfirm, onCancel }: Props): ReactElement {
  const spotsQuery = useListSpotsQuery();
  return (
    <PortalModal onDismiss={onCancel} style={styles.wrapper} contentContainerStyle={styles.content}>
      <VerticalStack fills role="dialog" aria-label={title}>
        <NavigationBar title={title} dismissal="close" onDismiss={onCancel} />
        <QueryContent query={spotsQuery}>
          {spots => (
            <LocationPickerBody initialCoordinates={initialCoordinates} spots={spots} onConfirm={onConfirm} />
          )}
        </QueryContent>
      </VerticalStack>
    </PortalModal>
  );
}

const styles = StyleSheet.create({
  wrapper: { marginTop: 0, marginBottom: 0 },
  content: { flex: 1, height: '100%', backgroundColor: palette.background },
});
