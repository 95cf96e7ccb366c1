import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SUCCESS_RULE_DESCRIPTIONS } from '../../domain/patterns/findings';
import { MIN_HISTORY_TRIP_COUNT } from '../../domain/patterns/predictor';
import { describeOutcomes, MIN_SAMPLE_SIZE } from '../../domain/patterns/successRates';
import { formatCountedNoun } from '../../domain/text';
import { useIsPro } from '../../hooks/storeHooks';
import { GUTTER } from '../../theme';
import type { PatternScope, PatternTotals } from '../../types/patterns';
import { AppText } from '../common/AppText';
import { NoticeBanner } from '../common/NoticeBanner';
import { LockedFeatureCard } from '../pro/LockedFeatureCard';
import { BreakdownCard } from './BreakdownCard';
import { HourlySightingsCard } from './HourlySightingsCard';
import { PATTERN_CARD_IDS, PATTERN_CARDS, type PatternCardId } from './patternCards';
import { TripPressureCard } from './TripPressureCard';

interface Props {
  scope: PatternScope;
  totals: PatternTotals;
}

const FREE_CARD_ID: PatternCardId = 'wind';
// The footnote is a row because a list footer would show before the cards above it have mounted.
const ROW_IDS = [...PATTERN_CARD_IDS, 'footnote'] as const;

const PatternListItem = memo(function PatternListItem({
  cardId,
  scope,
  totals,
}: Props & { cardId: PatternCardId }): ReactElement {
  const isPro = useIsPro();
  if (!isPro && cardId !== FREE_CARD_ID) {
    const { title, icon, lockedDescription } = PATTERN_CARDS[cardId];
    return <LockedFeatureCard feature="patterns" icon={icon} title={title} description={lockedDescription} />;
  }
  if (cardId === 'hour') return <HourlySightingsCard scope={scope} />;
  if (cardId === 'pressure') return <TripPressureCard scope={scope} />;
  return <BreakdownCard dimension={cardId} scope={scope} totals={totals} />;
});

function SampleNotice({ scope, totals }: Props): ReactElement {
  if (totals.successCount === 0) {
    return (
      <NoticeBanner
        icon="binoculars"
        message={`Nothing has paid off yet. ${SUCCESS_RULE_DESCRIPTIONS[scope.successRule]}`}
      />
    );
  }
  if (totals.tripCount < MIN_HISTORY_TRIP_COUNT) {
    const trips = formatCountedNoun(totals.tripCount, 'trip');
    return (
      <NoticeBanner
        icon="sprout-outline"
        message={`Only ${trips} so far. Log every sit, even the slow ones, and your patterns will firm up.`}
      />
    );
  }
  return (
    <AppText variant="caption" color="caption">
      {describeOutcomes(totals)}
      {scope.successRule === 'harvestOnly' ? ' with a harvest.' : ' with a harvest or a target sighting.'}
    </AppText>
  );
}

function CountingRulesFootnote({ scope, totals }: Props): ReactElement {
  return (
    <AppText variant="caption" color="caption">
      {`${SUCCESS_RULE_DESCRIPTIONS[scope.successRule]} Anything with under ${MIN_SAMPLE_SIZE} trips is grayed out.`}
      {totals.pendingTripCount > 0 && ' Your trip in progress joins in when it ends or pays off.'}
    </AppText>
  );
}

export const PatternCardList = memo(function PatternCardList(props: Props): ReactElement {
  // Each card runs its query when it mounts, so only the first card delays the first paint.
  return (
    <FlatList
      testID="pattern-cards"
      data={ROW_IDS}
      keyExtractor={rowId => rowId}
      renderItem={({ item }) =>
        item === 'footnote' ? (
          <CountingRulesFootnote {...props} />
        ) : (
          <PatternListItem cardId={item} {...props} />
        )
      }
      ListHeaderComponent={<SampleNotice {...props} />}
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: 12 },
});
