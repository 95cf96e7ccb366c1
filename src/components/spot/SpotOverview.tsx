import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatLatLon } from '../../domain/geography';
import { formatCountedNoun, joinDetails } from '../../domain/text';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { SpotWithTripCount } from '../../types/readModels';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { NotesCard } from '../common/NotesCard';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';

export function SpotOverview({ spot }: { spot: SpotWithTripCount }): ReactElement {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  return (
    <>
      <SurfaceCard isFeatured>
        <HorizontalStack gap={12}>
          <IconDisc icon={{ game: 'watchtower' }} size={52} isSolid />
          <VerticalStack fills>
            <AppText role="heading" variant="figure">
              {spot.name}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant" selectable>
              {joinDetails([formatCountedNoun(spot.tripCount, 'trip'), formatLatLon(spot)])}
            </AppText>
          </VerticalStack>
        </HorizontalStack>
        <HorizontalStack wraps>
          <ActionButton
            variant="secondary"
            label="Map"
            accessibilityLabel="Show on the map"
            icon="map-outline"
            onPress={() => showOnMap(spot)}
            style={styles.button}
          />
          <ActionButton
            variant="secondary"
            label="Add sign"
            icon={{ game: 'deer-track' }}
            onPress={() => navigation.navigate('SignEditor', { spotId: spot.id })}
            style={styles.button}
          />
        </HorizontalStack>
      </SurfaceCard>
      <NotesCard notes={spot.notes} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '48%' },
});
