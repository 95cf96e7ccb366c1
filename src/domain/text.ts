export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Trims `text`, collapses its whitespace and drops zero-width characters. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a comparison key that ignores case, accents, spacing and the style of apostrophe. */
export function toSearchKey(text: string): string {
  return normalizeName(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCountedNoun(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function appendTranscript(notes: string, transcript: string): string {
  return notes === '' || /\s$/.test(notes) ? notes + transcript : `${notes} ${transcript}`;
}

/** Returns "a", "a and b", or "a, b and c". */
export function joinWithAnd(parts: readonly string[]): string {
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}
