/** Returns a function that reports whether the JSON of its argument differs from that of the previous call. */
export function createChangeDetector(): (value: unknown) => boolean {
  let previousJson: string | undefined;
  return value => {
    const json = JSON.stringify(value);
    const hasChanged = json !== previousJson;
    previousJson = json;
    return hasChanged;
  };
}
