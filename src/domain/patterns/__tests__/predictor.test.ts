import fc from 'fast-check';
import { createGroupFixture } from '../../../../test/patternFixtures';
import { describePrediction } from '../predictionText';
import { computeSuccessScore, countMissingTrips, matchFactors, rankSpotsByScore } from '../predictor';

const NO_TRIPS = { successCount: 0, tripCount: 0 };
const HISTORY = {
  totals: { successCount: 9, tripCount: 18, pendingTripCount: 0 },
  groupsByFactor: {
    wind: [createGroupFixture('N', 7, 8)],
    moon: [createGroupFixture('4', 3, 8)],
    pressureTrend: [createGroupFixture('rising', 5, 8)],
    spot: [
      createGroupFixture('Creek', 2, 8),
      createGroupFixture('New', 0, 0),
      createGroupFixture('Ridge', 8, 8),
    ],
  },
};
const FACTOR_KEYS = { wind: 'N', moon: '4', pressureTrend: null, spot: 'Creek' };

describe('computeSuccessScore', () => {
  it('scores the factor rates 1/2, 1/2, 1/2 and 4/5 as 58', () => {
    expect(computeSuccessScore([NO_TRIPS, NO_TRIPS, NO_TRIPS, { successCount: 3, tripCount: 3 }])).toBe(58);
  });

  it('scores a factor with no trips as 50', () => {
    expect(computeSuccessScore([NO_TRIPS])).toBe(50);
  });

  it('is the integer nearest the mean of the smoothed rates', () => {
    const countsArbitrary = fc
      .tuple(fc.nat(50_000), fc.nat(50_000))
      .map(([successCount, failureCount]) => ({ successCount, tripCount: successCount + failureCount }));
    fc.assert(
      fc.property(fc.array(countsArbitrary, { minLength: 1, maxLength: 4 }), factorCounts => {
        const rates = factorCounts.map(counts => (counts.successCount + 1) / (counts.tripCount + 2));
        const meanPct = (100 * rates.reduce((sum, rate) => sum + rate)) / rates.length;
        expect(Math.abs(computeSuccessScore(factorCounts) - meanPct)).toBeLessThan(0.5 + 1e-9);
      }),
    );
  });
});

describe('countMissingTrips', () => {
  it.each([
    [0, 0, 5],
    [4, 0, 1],
    [4, 1, 0],
    [60, 0, 0],
  ])('with tripCount %i and pendingTripCount %i returns %i', (tripCount, pendingTripCount, expectedCount) => {
    expect(countMissingTrips({ tripCount, pendingTripCount, successCount: 0 })).toBe(expectedCount);
  });
});

describe('matchFactors', () => {
  const listFactors = factorKeys => matchFactors(HISTORY, factorKeys).map(match => match.factor);

  it('omits a factor with no target value', () => {
    expect(listFactors(FACTOR_KEYS)).toEqual(['wind', 'moon', 'spot']);
  });

  it('omits a spot that no longer exists', () => {
    expect(listFactors({ ...FACTOR_KEYS, spot: 'deleted' })).toEqual(['wind', 'moon']);
  });
});

describe('rankSpotsByScore', () => {
  it('scores each spot with the other factors, highest first', () => {
    // The wind's rate is 8/10 and the moon's 4/10; the spots' are 9/10, 1/2 and 3/10.
    expect(rankSpotsByScore(HISTORY, FACTOR_KEYS).map(({ group, score }) => [group.key, score])).toEqual([
      ['Ridge', 70],
      ['New', 57],
      ['Creek', 50],
    ]);
  });
});

describe('describePrediction', () => {
  const matches = [
    { factor: 'wind', group: createGroupFixture('Northwest', 5, 7) },
    { factor: 'moon', group: createGroupFixture('Full Moon', 2, 2) },
    { factor: 'pressureTrend', group: createGroupFixture('Falling', 1, 6) },
  ];

  it.each([
    [55, 'Better than usual'],
    [54, 'About as usual'],
    [46, 'About as usual'],
    [45, 'Slower than usual'],
  ])('describes a score of %i against a usual score of 50 as "%s"', (score, expectedHeadline) => {
    expect(describePrediction(score, matches, HISTORY.totals).headline).toBe(expectedHeadline);
  });

  it('credits a high score to the highest factor with a sufficient sample', () => {
    expect(describePrediction(57, matches, HISTORY.totals).explanation).toBe(
      'Your usual is 50, from 18 trips. Northwest wind helps most: 5 of 7 paid off.',
    );
  });

  it('attributes a low score to the lowest factor', () => {
    expect(describePrediction(40, matches, HISTORY.totals).explanation).toContain(
      'Falling pressure hurts most: 1 of 6',
    );
  });

  it('makes no comparison when successCount is 0', () => {
    expect(describePrediction(50, [], { successCount: 0, tripCount: 6 }).headline).toBe('Too early to tell');
  });
});
