import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCoordinateEntry } from '../../hooks/useCoordinateEntry';
import { MIN_TARGET_SIZE, palette } from '../../theme';
import type { Coordinates } from '../../types/entities';
import { AppText } from '../common/AppText';
import { IconAction } from '../common/IconAction';
import { ModalSheet } from '../common/ModalSheet';
import { CoordinateField } from './CoordinateField';
import { FLOATING_STYLE } from './floatingStyle';
import { NewRecordButtons, type EditorRouteName } from './NewRecordButtons';

interface Props {
  onCoordinatesEntered(coordinates: Coordinates): void;
}

/** Holds the text, which must stay inside the sheet's portal. */
function AddToMapForm({ onCoordinatesEntered, onDone }: Props & { onDone(): void }): ReactElement {
  const navigation = useNavigation();
  const entry = useCoordinateEntry();

  function showCoordinates(coordinates: Coordinates): void {
    onDone();
    onCoordinatesEntered(coordinates);
  }

  function openEditor(routeName: EditorRouteName): void {
    const coordinates = entry.isPending ? entry.submitText() : undefined;
    if (coordinates === null) return;
    onDone();
    navigation.navigate(routeName, { coordinates });
  }

  return (
    <>
      <AppText color="onSurfaceVariant">
        Paste coordinates, or leave them blank and choose the location next. Pressing and holding the map
        works too.
      </AppText>
      <CoordinateField entry={entry} onSubmit={showCoordinates} />
      <NewRecordButtons onPress={openEditor} />
    </>
  );
}

export function AddToMapButton({ onCoordinatesEntered }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconAction
        icon="plus"
        label="Add to the map"
        color="onPrimary"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <ModalSheet title="Add to the map" onDismiss={closeSheet}>
          <AddToMapForm onCoordinatesEntered={onCoordinatesEntered} onDone={closeSheet} />
        </ModalSheet>
      )}
    </>
  );
}

const BUTTON_SIZE = MIN_TARGET_SIZE + 2 * FLOATING_STYLE.borderWidth;

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    backgroundColor: palette.primary,
    boxShadow: FLOATING_STYLE.boxShadow,
  },
});
