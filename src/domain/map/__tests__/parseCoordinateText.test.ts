import fc from 'fast-check';
import { formatLatLon } from '../../geography';
import { parseCoordinateText } from '../parseCoordinateText';

function expectCoordinates(text, lat, lon, decimalCount = 6) {
  expect(parseCoordinateText(text)).toEqual({
    coordinates: { lat: expect.closeTo(lat, decimalCount), lon: expect.closeTo(lon, decimalCount) },
  });
}

describe('parseCoordinateText', () => {
  it.each([
    '44.38, -91.75',
    '44.38,-91.75',
    '44.38 -91.75',
    '  44.380000\t-91.750000\n',
    '44.38; -91.75',
    '44.38 / -91.75',
    '+44.38, -091.75',
    '(44.38, -91.75)',
    '[44.38, -91.75]',
    '44.38, -91.75.',
    '44.38, −91.75',
    '44.38, –91.75',
    '44.38, - 91.75',
    '\u200E44.38,\u00A0\u200E-91.75',
    '44,38 -91,75',
    '44,38, -91,75',
    '44,38,-91,75',
    '44,38; -91,75',
    '44,38° N, 91,75° W',
    '44.38N 91.75W',
    '44.38n, 91.75w',
    'N44.38 W91.75',
    '44.38° N, 91.75° W',
    '44.38 N, -91.75 W',
    '44.38 north 91.75 west',
    '91.75W 44.38N',
    'W 91.75, N 44.38',
    'Lat: 44.38 Long: -91.75',
    'latitude=44.38, longitude=-91.75',
    '{ lng: -91.75, lat: 44.38 }',
    "N 44° 22.800' W 091° 45.000'",
    "44°22,8'N 91°45,0'W",
    '44 22.8, -91 45',
    '44 22.8 -91 45.0',
    '44°22\'48.0"N 91°45\'00.0"W',
    "44°22'48\"N 91°45'W",
    '44°22′48″N 91°45′00″W',
    '44º22’48”N, 91º45’0”W',
    "44°22'48''N 91°45'00''W",
    '44 22 48 N 91 45 0 W',
    '44:22:48N 91:45:00W',
    '44-22-48N 091-45-00W',
    '44 deg 22 min 48 sec N, 91 deg 45 min 0 sec W',
  ])('parses %j as 44.38, -91.75', text => {
    expectCoordinates(text, 44.38, -91.75);
  });

  it.each([
    ['44, -91', 44, -91],
    ['44N 91W', 44, -91],
    ['44.5, -91.25', 44.5, -91.25],
    ['0, 0', 0, 0],
    ['-90, 180', -90, 180],
    ["-0° 30', -0° 15'", -0.5, -0.25],
    ['43°30′S 170°15′E', -43.5, 170.25],
  ])('parses %j as %d, %d', (text, lat, lon) => {
    expectCoordinates(text, lat, lon);
  });

  it.each([
    ['', /both a latitude and a longitude/],
    ['44.38', /both a latitude and a longitude/],
    ['44,38', /both a latitude and a longitude/],
    ["44° 22'", /both a latitude and a longitude/],
    ['44° 22.8', /both a latitude and a longitude/],
    ['44°22\'48"N', /both a latitude and a longitude/],
    ['91, 10', /^Latitude must be between −90 and 90/],
    ['-91.75, 44.38', /^Latitude must be between −90 and 90/],
    ['44, -181', /^Longitude must be between −180 and 180/],
    ['4422 48 N 9145 00 W', /^Latitude must be between/],
    ["44°61'N 91°45'W", /under 60/],
    ["44°22'60\"N 91°45'W", /under 60/],
    ['44.38N 91.75', /E or W for the longitude/],
    ['44.38N 91.75S', /N or S for the latitude/],
    ['44.38 N, -91.75 E', /A minus means south or west/],
    ['44.38 - 91.75', /Couldn't read that/],
    ['Eau Claire', /Couldn't read that/],
    ['44.38, -91.75, 250', /Couldn't read that/],
    ['44,38,91,75', /Couldn't read that/],
    ['44.22.48, -91.45.00', /Couldn't read that/],
    ['44.38 22, -91.75 45', /Couldn't read that/],
    ['15T 599579 4914843', /Couldn't read that/],
    ['44 -22 -91 45', /Couldn't read that/],
  ])('rejects %j with a message matching %s', (text, expectedMessage) => {
    expect(parseCoordinateText(text)).toEqual({ errorMessage: expect.stringMatching(expectedMessage) });
  });

  it('parses the output of formatLatLon', () => {
    const point = fc
      .record({
        lat: fc.integer({ min: -900_000, max: 900_000 }),
        lon: fc.integer({ min: -1_800_000, max: 1_800_000 }),
      })
      .map(({ lat, lon }) => ({ lat: lat / 1e4, lon: lon / 1e4 }));
    fc.assert(fc.property(point, ({ lat, lon }) => expectCoordinates(formatLatLon({ lat, lon }), lat, lon)));
  });

  it('parses any degrees, minutes and seconds', () => {
    fc.assert(
      fc.property(fc.nat(89), fc.nat(59), fc.nat(599), (degrees, minutes, tenthSeconds) => {
        const angleText = `${degrees}°${minutes}'${tenthSeconds / 10}"`;
        const expectedDegrees = degrees + minutes / 60 + tenthSeconds / 36_000;
        expectCoordinates(`${angleText}N ${angleText}W`, expectedDegrees, -expectedDegrees);
      }),
    );
  });

  it('returns a message or coordinates in range for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0149 .,-°\'"NWx'), maxLength: 16 });
    fc.assert(
      fc.property(text, input => {
        const { errorMessage, coordinates } = parseCoordinateText(input);
        return (
          errorMessage !== undefined || (Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lon) <= 180)
        );
      }),
      { numRuns: 3000 },
    );
  });
});
