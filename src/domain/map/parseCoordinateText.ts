import { sexagesimalToDecimal } from 'geolib';
import type { Coordinates } from '../../types/entities';
import { coordinatesSchema } from '../validation/fieldSchemas';

export type CoordinateParseResult = { coordinates: Coordinates } | { errorMessage: string };

interface Angle {
  degrees: string;
  minutes?: string;
  seconds?: string;
  isNegative: boolean;
  /** N, S, E, W or empty. */
  hemisphere: string;
}

const UNREADABLE_MESSAGE = "Couldn't read that. Try 44.38, -91.75 or 44°22'48\"N 91°45'W.";
const INCOMPLETE_MESSAGE = 'Enter both a latitude and a longitude, like 44.38, -91.75.';
const MINUTES_MESSAGE = 'Minutes and seconds must be under 60.';
const HEMISPHERE_MESSAGE = 'Use N or S for the latitude, and E or W for the longitude.';
const SIGN_MESSAGE = 'A minus means south or west. Remove it, or fix the N or E.';

/** Applied in order to upper-case text. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, ''],
  [/[\u2010-\u2015\u2212]/g, '-'],
  // A detached minus is a sign only at the start or after a separator; elsewhere it could be a separator itself.
  [/(^|[,;])\s*-\s+/g, '$1 -'],
  [/[()[\]{}:=]|\.\s*$/g, ' '],
  [/\s*(?:["″“”]|['′‘’´]{2}|SEC(?:ONDS?)?)/g, '"'],
  [/\s*(?:['′‘’´]|MIN(?:UTES?)?)/g, "'"],
  [/\s*(?:[°º˚*]|DEG(?:REES?)?)/g, '°'],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, '$1$2$3$4'],
  [/(?:LAT(?:ITUDE)?|LON(?:G(?:ITUDE)?)?|LNG)\.?|\//g, ';'],
  // 44-22-48
  [/(?<![\d.])(\d+)-(\d+)-(?=\d)/g, '$1 $2 '],
];
const MAX_TEXT_LENGTH = 200;
const DECIMAL_COMMA_PATTERN = /(?<!\d,?)(\d+),(\d+)(?!,?\d)/g;
const LONGITUDE_LABEL_FIRST_PATTERN = /(?:LON|LNG)[^]*LAT/i;
const TOKEN_PATTERN = /[+-]?[\d.]+[°'"]?|\S/g;
const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^(?:([NSEW]) )?([+-])?${NUMBER}°?(?: ${NUMBER}'?(?: ${NUMBER}"?)?)?(?: ([NSEW]))?$`,
);

function tokenizeText(text: string): string[] {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toUpperCase(),
  );
  const decimalPointText = normalizedText.includes('.')
    ? normalizedText
    : normalizedText.replace(DECIMAL_COMMA_PATTERN, '$1.$2');
  return decimalPointText.match(TOKEN_PATTERN) ?? [];
}

/** Splits at a separator, else at a hemisphere letter, else in the middle. */
function splitIntoAngleTexts(tokens: string[]): string[] {
  const text = tokens.join(' ');
  const hemisphereBoundary = /^[NSEW]/.test(text) ? / (?=[NSEW])/ : /(?<=[NSEW]) /;
  const boundary = [/[,;]/, hemisphereBoundary].find(pattern => pattern.test(text));
  if (boundary) return text.split(boundary).flatMap(part => part.trim() || []);
  const middleIndex = tokens.length / 2;
  // "44° 22.8" is one angle, not two.
  if (!Number.isInteger(middleIndex) || text.split('°').length === 2) return [text];
  return [tokens.slice(0, middleIndex).join(' '), tokens.slice(middleIndex).join(' ')];
}

function parseAngle(text: string): Angle | null {
  const [, prefix = '', sign, degrees, minutes, seconds, suffix = ''] = ANGLE_PATTERN.exec(text) ?? [];
  if (degrees === undefined || (prefix && suffix)) return null;
  // Only the last component may have a fraction.
  if ((minutes && degrees.includes('.')) || (seconds && minutes?.includes('.'))) return null;
  return { degrees, minutes, seconds, isNegative: sign === '-', hemisphere: prefix || suffix };
}

function findAngleError(
  { minutes, seconds, isNegative, hemisphere }: Angle,
  hemispheres: string,
): string | null {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return MINUTES_MESSAGE;
  if (!hemispheres.includes(hemisphere)) return HEMISPHERE_MESSAGE;
  return isNegative && /[NE]/.test(hemisphere) ? SIGN_MESSAGE : null;
}

function toDecimalDegrees({ degrees, minutes, seconds = '0', isNegative, hemisphere }: Angle): number {
  // geolib accepts at most three digits of degrees; a longer value fails the range check either way.
  const magnitude =
    minutes === undefined || Number(degrees) > 180
      ? Number(degrees)
      : sexagesimalToDecimal(
          `${Number(degrees)}° ${Number(minutes).toFixed(8)}' ${Number(seconds).toFixed(8)}"`,
        );
  // Subtraction, unlike negation, never yields -0.
  return isNegative || /[SW]/.test(hemisphere) ? 0 - magnitude : magnitude;
}

/**
 * Parses a pair in decimal degrees, degrees and minutes, or degrees, minutes and seconds. The latitude is first
 * unless hemisphere letters or labels give the other order.
 */
export function parseCoordinateText(text: string): CoordinateParseResult {
  if (text.length > MAX_TEXT_LENGTH) return { errorMessage: UNREADABLE_MESSAGE };
  const tokens = tokenizeText(text);
  const angles = splitIntoAngleTexts(tokens).map(parseAngle);
  const [first, second] = angles;
  if (!first || !second || angles.length > 2) {
    const isIncomplete =
      tokens.length === 0 || (first && angles.length === 1) || parseAngle(tokens.join(' '));
    return { errorMessage: isIncomplete ? INCOMPLETE_MESSAGE : UNREADABLE_MESSAGE };
  }

  // "44.38N 91.75" more likely lacks its W than means east.
  const hasUnmarkedAngle = [first, second].some(angle => !angle.hemisphere && !angle.isNegative);
  if (hasUnmarkedAngle && (first.hemisphere || second.hemisphere))
    return { errorMessage: HEMISPHERE_MESSAGE };

  const isLongitudeFirst =
    /[EW]/.test(first.hemisphere) ||
    /[NS]/.test(second.hemisphere) ||
    LONGITUDE_LABEL_FIRST_PATTERN.test(text);
  const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
  const errorMessage = findAngleError(latitude, 'NS') ?? findAngleError(longitude, 'EW');
  if (errorMessage) return { errorMessage };

  const result = coordinatesSchema.safeParse({
    lat: toDecimalDegrees(latitude),
    lon: toDecimalDegrees(longitude),
  });
  return result.success
    ? { coordinates: result.data }
    : { errorMessage: result.error.issues.map(issue => issue.message).join(' ') };
}
