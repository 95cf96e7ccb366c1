import { createZeroCounts, formatRecordCounts } from '../recordCounts';

it.each([
  [{ trip: 1, weather: 1, weatherPoint: 25 }, '1 trip'],
  [{ trip: 1200, photo: 3400 }, '1,200 trips and 3,400 photos'],
  [{ spot: 2, sign: 1, harvest: 3 }, '3 harvests, 1 sign entry and 2 spots'],
  [{ weather: 2 }, '2 weather readings'],
])('formats %j as "%s"', (counts, expectedText) => {
  expect(formatRecordCounts({ ...createZeroCounts(), ...counts }).replaceAll('\u00A0', ' ')).toBe(
    expectedText,
  );
});
