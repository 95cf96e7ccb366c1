import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCountedNoun, joinDetails } from '../../domain/text';
import { formatZonedDay, formatZonedTime } from '../../domain/time/timeLabels';
import { useCurrentInstant } from '../../hooks/useCurrentInstant';
import { useDeleteFieldRecordMutation } from '../../store/fieldRecordEndpoints';
import { palette, radii } from '../../theme';
import type { Photo, Spot, Trip } from '../../types/entities';
import { AppText } from '../common/AppText';
import { DeleteRecordButton } from '../common/DeleteRecordButton';
import { IconAction } from '../common/IconAction';
import { IconDisc } from '../common/IconDisc';
import { NotesCard } from '../common/NotesCard';
import { PressTarget } from '../common/PressTarget';
import { ScrollContent } from '../common/ScrollContent';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { StackScreenLayout } from '../common/StackScreenLayout';
import { SurfaceCard } from '../common/SurfaceCard';
import { JournalImage } from '../photo/JournalImage';
import { PhotoStrip } from '../photo/PhotoStrip';
import { RecordLinksCard } from './RecordLinksCard';
import type { RecordPresentation } from './recordPresentation';
import { RecordTripContext } from './RecordTripContext';

interface Props {
  record: RecordPresentation;
  /** The label above the title. */
  overline: string;
  timeZone: string;
  notes: string | null;
  photos: Photo[];
  trip: Trip | null;
  spot?: Spot | null;
  onEdit(): void;
  /** The record's figures. */
  children?: ReactNode;
}

function LeadPhoto({ photos }: Pick<Props, 'photos'>): ReactNode {
  const navigation = useNavigation();
  const [firstPhoto] = photos;
  if (!firstPhoto) return null;
  return (
    <PressTarget
      aria-label="View photo"
      onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: 0 })}
    >
      <JournalImage
        photo={firstPhoto}
        style={[styles.photo, { aspectRatio: firstPhoto.width > firstPhoto.height ? 4 / 3 : 1 }]}
      />
    </PressTarget>
  );
}

export function RecordDetailLayout({
  record,
  overline,
  timeZone,
  notes,
  photos,
  trip,
  spot,
  onEdit,
  children,
}: Props): ReactElement {
  const now = useCurrentInstant();
  const [deleteFieldRecord] = useDeleteFieldRecordMutation();
  const { type, id, time, title } = record;
  const point = record.pin ?? trip;
  return (
    <StackScreenLayout actions={<IconAction icon="pencil-outline" label={`Edit ${type}`} onPress={onEdit} />}>
      <ScrollContent>
        <LeadPhoto photos={photos} />
        <SurfaceCard isFeatured>
          <HorizontalStack gap={16}>
            {photos.length === 0 && <IconDisc icon={record.icon} color={type} size={64} isSolid />}
            <VerticalStack fills>
              <AppText variant="label" color={type}>
                {overline}
              </AppText>
              <AppText role="heading" variant="display">
                {title}
              </AppText>
              <AppText color="onSurfaceVariant">
                {joinDetails([formatZonedDay(time, timeZone, now), formatZonedTime(time, timeZone)])}
              </AppText>
            </VerticalStack>
          </HorizontalStack>
          {children}
        </SurfaceCard>
        <NotesCard notes={notes} />
        {trip && <RecordTripContext record={record} tripId={trip.id} />}
        {point && <RecordLinksCard point={point} trip={trip} spot={spot} />}
        {photos.length > 1 && <PhotoStrip photos={photos} />}
        <DeleteRecordButton
          noun={type}
          message={
            photos.length > 0 ? `Its ${formatCountedNoun(photos.length, 'photo')} will be deleted too.` : ''
          }
          deleteRecord={() => deleteFieldRecord({ type, recordId: id }).unwrap()}
        />
      </ScrollContent>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.card, backgroundColor: palette.surface },
});
