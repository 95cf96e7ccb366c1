import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { useAttachTripPhotosMutation } from '../../store/tripEndpoints';
import { FIXED_LAYOUT_FONT_SCALE, palette, radii } from '../../theme';
import type { TripRecords } from '../../types/readModels';
import type { ButtonAction } from '../common/ActionButton';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { FooterBar } from '../common/FooterBar';
import { NoticeBanner } from '../common/NoticeBanner';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack } from '../common/Stacks';
import { PhotoImportSheet } from '../photo/PhotoImportSheet';

const CONFIRMATION_TIMEOUT_MS = 3000;

function AddButton({
  label,
  icon,
  onPress,
  isBusy,
}: Required<ButtonAction> & { isBusy?: boolean }): ReactElement {
  return (
    <PressTarget
      aria-label={label}
      accessibilityHint="Adds one to this trip"
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.primary} />
      ) : (
        <AppIcon icon={icon} size={22} color="primary" />
      )}
      <AppText variant="captionStrong" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
        {label}
      </AppText>
    </PressTarget>
  );
}

export function AddRecordBar({ trip, photos }: Pick<TripRecords, 'trip' | 'photos'>): ReactElement {
  const navigation = useNavigation();
  const [attachTripPhotos, { isSuccess, reset }] = useAttachTripPhotosMutation();
  useEffect(() => {
    if (!isSuccess) return;
    const timeoutId = setTimeout(reset, CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isSuccess, reset]);
  const tripId = trip.id;
  const tripPhotoCount = photos.filter(photo => photo.ownerId === tripId).length;
  const photoImport = usePhotoImport(tripPhotoCount, importedPhotos =>
    attachTripPhotos({ tripId, photos: importedPhotos }).unwrap(),
  );
  return (
    <FooterBar>
      {isSuccess && <NoticeBanner tone="success" message="Added to this trip's photos." />}
      <HorizontalStack>
        <AddButton
          label="Sighting"
          icon="binoculars"
          onPress={() => navigation.navigate('SightingEditor', { tripId })}
        />
        <AddButton
          label="Harvest"
          icon={{ game: 'deer-head' }}
          onPress={() => navigation.navigate('HarvestEditor', { tripId })}
        />
        <AddButton
          label="Sign"
          icon={{ game: 'deer-track' }}
          onPress={() => navigation.navigate('SignEditor', { tripId })}
        />
        <AddButton
          label="Photo"
          icon="camera-outline"
          isBusy={photoImport.status === 'importing'}
          onPress={photoImport.startImport}
        />
      </HorizontalStack>
      <PhotoImportSheet photoImport={photoImport} />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
    backgroundColor: palette.surfaceVariant,
  },
});
