import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, palette, radii } from '../../theme';
import type { PhotoFile } from '../../types/entities';
import { stripStyles } from '../common/HorizontalStrip';
import { IconDisc } from '../common/IconDisc';
import { PressTarget } from '../common/PressTarget';
import { JournalImage } from './JournalImage';

interface Props {
  photos: PhotoFile[];
  leadingTile?: ReactElement;
  onRemove?(photo: PhotoFile): void;
}

export const PHOTO_TILE_STYLE = {
  width: 104,
  height: 104,
  borderRadius: radii.field,
  backgroundColor: palette.surface,
};

export function PhotoStrip({ photos, leadingTile, onRemove }: Props): ReactElement {
  const navigation = useNavigation();

  function renderThumbnail({ item: photo, index }: { item: PhotoFile; index: number }): ReactElement {
    return (
      <View>
        <PressTarget
          aria-label={`Photo ${index + 1} of ${photos.length}`}
          onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
        >
          <JournalImage photo={photo} style={PHOTO_TILE_STYLE} />
        </PressTarget>
        {onRemove && (
          <PressTarget
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => onRemove(photo)}
            style={styles.removeButton}
          >
            <IconDisc icon="close" color="onSurface" size={26} isSolid />
          </PressTarget>
        )}
      </View>
    );
  }

  return (
    <FlatList
      horizontal
      data={photos}
      renderItem={renderThumbnail}
      ListHeaderComponent={leadingTile}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={stripStyles.strip}
      contentContainerStyle={[stripStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: 4,
  },
});
