import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCountedNoun, joinDetails } from '../../domain/text';
import { formatZonedDay, formatZonedTime } from '../../domain/time/timeLabels';
import { useCurrentInstant } from '../../hooks/useCurrentInstant';
import { useDeleteFieldRecordMutation } from '../../store/fieldRecordEndpoints';
import { palette, radii } from '../../theme';
import type { Photo } from '../../types/entities';
import { RangeRingEmblem } from '../artwork/RangeRingEmblem';
import { AppText } from '../common/AppText';
import { DeleteRecordButton } from '../common/DeleteRecordButton';
import { IconAction } from '../common/IconAction';
import { PressTarget } from '../common/PressTarget';
import { ScrollContent } from '../common/ScrollContent';
import { VerticalStack } from '../common/Stacks';
import { StackScreenLayout } from '../common/StackScreenLayout';
import { SurfaceCard } from '../common/SurfaceCard';
import { JournalImage } from '../photo/JournalImage';
import { PhotoStrip } from '../photo/PhotoStrip';
import type { RecordPresentation } from './recordPresentation';

interface Props {
  record: RecordPresentation;
  /** The label above the title. */
  overline: string;
  timeZone: string;
  photos: Photo[];
  onEdit(): void;
  children: ReactNode;
}

function RecordHero({ record, photos }: Pick<Props, 'record' | 'photos'>): ReactElement {
  const navigation = useNavigation();
  const [firstPhoto] = photos;
  if (!firstPhoto) {
    return (
      <SurfaceCard isFeatured>
        <RangeRingEmblem icon={record.icon} color={record.type} />
      </SurfaceCard>
    );
  }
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
  photos,
  onEdit,
  children,
}: Props): ReactElement {
  const now = useCurrentInstant();
  const [deleteFieldRecord] = useDeleteFieldRecordMutation();
  const { type, id, time, title } = record;
  return (
    <StackScreenLayout actions={<IconAction icon="pencil-outline" label={`Edit ${type}`} onPress={onEdit} />}>
      <ScrollContent>
        <RecordHero record={record} photos={photos} />
        <VerticalStack style={styles.heading}>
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
        {children}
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
  heading: { paddingVertical: 4 },
});
