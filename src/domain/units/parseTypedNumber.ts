const FRACTION_PATTERN = /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?(\d+)$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PERIOD_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

function normalizeCharacters(text: string): string {
  return (
    text
      // NFKC expands "⅜" to "3⁄8", so separate it from the whole part first.
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .normalize('NFKC')
      .replace(/⁄/g, '/')
      .replace(/[−–—]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

function removeGroupSeparators(text: string): string {
  if (COMMA_GROUPED_PATTERN.test(text)) return text.replace(/,/g, '');
  if (PERIOD_GROUPED_PATTERN.test(text)) return text.replace(/\./g, '');
  if (SPACE_GROUPED_PATTERN.test(text)) return text.replace(/ /g, '');
  return text;
}

function parseUnsignedNumber(text: string): number | null {
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (fractionMatch) {
    const fraction = Number(fractionMatch[2]) / Number(fractionMatch[3]);
    // An improper fraction such as "1423/8" is ambiguous: it may be "142 3/8" without its space.
    return fraction < 1 ? Number(fractionMatch[1] ?? 0) + fraction : null;
  }
  const decimalText = removeGroupSeparators(text);
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText.replace(',', '.')) : null;
}

/** Parses "10.5", "10,5", "1,050", "142 3/8", "142-3/8", "142⅜" and "−5". Returns null for any other form. */
export function parseTypedNumber(text: string): number | null {
  const normalizedText = normalizeCharacters(text);
  const magnitude = parseUnsignedNumber(normalizedText.replace(/^[-+] ?/, ''));
  if (magnitude === null) return null;
  return normalizedText.startsWith('-') && magnitude !== 0 ? -magnitude : magnitude;
}

/** Returns the whole part of `text` followed by `fractionGlyph`. Text that is not a number is kept. */
export function replaceFraction(text: string, fractionGlyph: string): string {
  const value = parseTypedNumber(text);
  const wholeText = value === null ? text : String(Math.trunc(value) || '');
  return `${wholeText} ${fractionGlyph}`.trim();
}

export function toggleMinusSign(text: string): string {
  const normalizedText = normalizeCharacters(text);
  return normalizedText.startsWith('-') ? normalizedText.slice(1) : `-${normalizedText}`;
}
