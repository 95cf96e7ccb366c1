import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServiceContext } from '../../context/ServicesContext';
import { resolveDocumentPath } from '../../services/photoFileService';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme';
import type { PhotoFile } from '../../types/entities';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

interface Props {
  photo: PhotoFile;
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

export function JournalImage({ photo, contentFit = 'cover', style }: Props): ReactElement {
  const context = useServiceContext();
  const [failedUri, setFailedUri] = useState<string>();
  const uri = context.fileStore.getFileUri(resolveDocumentPath(context, photo.fileUri));
  return (
    <View style={[styles.container, style]}>
      {failedUri === uri ? (
        <>
          <AppIcon icon="image-off-outline" color="caption" />
          <AppText variant="caption" color="caption" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
            Photo missing
          </AppText>
        </>
      ) : (
        // The memory cache policy leaves no copy on disk after the photo is deleted.
        <Image
          testID="journal-image"
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={contentFit}
          allowDownscaling={contentFit === 'cover'}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: 4, overflow: 'hidden' },
});
