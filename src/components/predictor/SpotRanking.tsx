import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RankedSpot } from '../../domain/patterns/predictor';
import { formatSample } from '../../domain/patterns/successRates';
import { useStartTrip } from '../../hooks/useStartTrip';
import { MIN_TARGET_SIZE } from '../../theme';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ExpandableRows } from '../common/ExpandableRows';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';
import { ScoreBadge } from './ScoreBadge';

interface RowProps extends RankedSpot {
  isFirst: boolean;
  onOpen(): void;
  onHunt(): void;
}

function RankedSpotRow({ group, score, isFirst, onOpen, onHunt }: RowProps): ReactElement {
  const sample = group.tripCount === 0 ? 'No trips yet' : `${formatSample(group)} paid off`;
  return (
    <HorizontalStack>
      <PressTarget
        aria-label={`${group.label}, scores ${score}, ${sample}`}
        onPress={onOpen}
        style={styles.spotButton}
      >
        <ScoreBadge score={score} group={group} isHighest={isFirst} />
        <VerticalStack fills>
          <AppText variant="bodyStrong">{group.label}</AppText>
          <AppText variant="caption" color="caption">
            {sample}
          </AppText>
        </VerticalStack>
      </PressTarget>
      <ActionButton
        variant="secondary"
        label="Hunt here"
        accessibilityLabel={`Hunt here: ${group.label}`}
        onPress={onHunt}
        style={styles.huntButton}
      />
    </HorizontalStack>
  );
}

export function SpotRanking({ rankedSpots }: { rankedSpots: RankedSpot[] }): ReactElement {
  const navigation = useNavigation();
  const startTrip = useStartTrip();
  return (
    <SurfaceCard title="Where to sit">
      {rankedSpots.length === 0 && (
        <>
          <AppText color="onSurfaceVariant">
            Save your stands and blinds as spots, and they'll be ranked here for the day's conditions.
          </AppText>
          <ActionButton
            variant="secondary"
            icon="map-marker-plus-outline"
            label="Add a spot"
            onPress={() => navigation.navigate('SpotEditor', {})}
          />
        </>
      )}
      <ExpandableRows
        items={rankedSpots}
        initialRowCount={3}
        renderRow={({ group, score }, index) => (
          <RankedSpotRow
            key={group.key}
            group={group}
            score={score}
            isFirst={index === 0}
            onOpen={() => navigation.navigate('SpotDetail', { spotId: group.key })}
            onHunt={() => startTrip({ spotId: group.key })}
          />
        )}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  spotButton: { flex: 1, minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  huntButton: { maxWidth: 104, paddingHorizontal: 12 },
});
