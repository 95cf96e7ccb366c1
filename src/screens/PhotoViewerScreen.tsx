import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { AppText } from '../components/common/AppText';
import { IconAction } from '../components/common/IconAction';
import { NavigationBar } from '../components/common/NavigationBar';
import { HorizontalStack, VerticalStack } from '../components/common/Stacks';
import { JournalImage } from '../components/photo/JournalImage';
import type { RootScreenProps } from '../navigation/routeParams';
import { GUTTER, palette } from '../theme';

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { photos, initialIndex } = route.params;
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });

  return (
    <VerticalStack fills style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <NavigationBar dismissal="close" />
      <View onLayout={event => setViewportSize(event.nativeEvent.layout)} style={styles.viewport}>
        {viewportSize.width > 0 && (
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={initialIndex}
            windowSize={3}
            keyExtractor={photo => photo.id}
            renderItem={photo => (
              <JournalImage
                photo={photo}
                contentFit="contain"
                style={fitContainer(photo.width / photo.height, viewportSize)}
              />
            )}
            onIndexChange={setIndex}
          />
        )}
      </View>
      <HorizontalStack gap={24} style={styles.pager}>
        {photos.length > 1 && (
          <IconAction
            icon="chevron-left"
            label="Previous photo"
            isFilled
            isDisabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
        )}
        <AppText
          variant="bodyStrong"
          color="onSurfaceVariant"
          aria-live="polite"
        >{`${index + 1} of ${photos.length}`}</AppText>
        {photos.length > 1 && (
          <IconAction
            icon="chevron-right"
            label="Next photo"
            isFilled
            isDisabled={index === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        )}
      </HorizontalStack>
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.scrim },
  viewport: { flex: 1, overflow: 'hidden' },
  pager: { justifyContent: 'center', padding: GUTTER },
});
