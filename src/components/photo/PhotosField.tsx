import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { FREE_PHOTO_LIMIT } from '../../domain/tierLimits';
import { useAppDispatch, useIsPro } from '../../hooks/storeHooks';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { draftEndpoints } from '../../store/draftEndpoints';
import { FIXED_LAYOUT_FONT_SCALE, palette } from '../../theme';
import type { PhotoFile } from '../../types/entities';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { LabelledSection } from '../common/LabelledSection';
import { PressTarget } from '../common/PressTarget';
import { PhotoImportSheet } from './PhotoImportSheet';
import { PHOTO_TILE_STYLE, PhotoStrip } from './PhotoStrip';

export function PhotosField(): ReactElement {
  const { control, getValues } = useFormContext<{ photos: PhotoFile[] }>();
  const { field } = useController({ control, name: 'photos' });
  const dispatch = useAppDispatch();
  const isPro = useIsPro();
  const photos = field.value;
  const photoImport = usePhotoImport(photos.length, importedPhotos =>
    field.onChange([...getValues('photos'), ...importedPhotos]),
  );

  function removePhoto(photo: PhotoFile): void {
    field.onChange(photos.filter(({ id }) => id !== photo.id));
    // A saved photo keeps its file until the editor saves.
    dispatch(draftEndpoints.deleteUnsavedPhotos.initiate([photo], { track: false }));
  }

  const addTile = (
    <PressTarget
      aria-label="Add photo"
      aria-busy={photoImport.status === 'importing'}
      onPress={photoImport.startImport}
      style={styles.addTile}
    >
      {photoImport.status === 'importing' ? (
        <ActivityIndicator aria-hidden color={palette.primary} />
      ) : (
        <AppIcon icon="camera-plus-outline" size={28} color="primary" />
      )}
      <AppText
        variant="captionStrong"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        Add photo
      </AppText>
    </PressTarget>
  );
  const showsFreeLimit = !isPro && photos.length > 0 && photos.length <= FREE_PHOTO_LIMIT;
  return (
    <LabelledSection label={showsFreeLimit ? `Photos · ${photos.length} of ${FREE_PHOTO_LIMIT}` : 'Photos'}>
      <PhotoStrip photos={photos} leadingTile={addTile} onRemove={removePhoto} />
      <PhotoImportSheet photoImport={photoImport} />
    </LabelledSection>
  );
}

const styles = StyleSheet.create({
  addTile: {
    ...PHOTO_TILE_STYLE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
});
