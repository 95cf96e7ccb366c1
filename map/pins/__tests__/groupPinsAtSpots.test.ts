import fc from 'fast-check';
import { PIN_KINDS } from '../../../src/domain/map/mapMessages';
import { groupPinsAtSpots } from '../groupPinsAtSpots';

describe('groupPinsAtSpots', () => {
  it('groups only the pins that have the coordinates of the spot', () => {
    const spot = { kind: 'spot', lat: 44, lon: -91 };
    const sighting = { kind: 'sighting', lat: 44, lon: -91 };
    const sign = { kind: 'sign', lat: 44.001, lon: -91 };

    expect(groupPinsAtSpots([sighting, spot, sign])).toEqual({
      spotGroups: [{ spot, coveredPins: [sighting] }],
      separatePins: [sign],
    });
  });

  it('returns every pin exactly once', () => {
    const pin = fc.record({
      id: fc.uuid(),
      kind: fc.constantFrom(...PIN_KINDS),
      lat: fc.nat(1),
      lon: fc.nat(1),
    });
    fc.assert(
      fc.property(fc.array(pin), pins => {
        const { spotGroups, separatePins } = groupPinsAtSpots(pins);
        const groupedPins = spotGroups.flatMap(({ spot, coveredPins }) => [spot, ...coveredPins]);
        expect([...groupedPins, ...separatePins].map(({ id }) => id).sort()).toEqual(
          pins.map(({ id }) => id).sort(),
        );
      }),
    );
  });
});
