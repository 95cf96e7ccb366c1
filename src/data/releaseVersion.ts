/** Equals `version` in package.json, which is not imported because that would bundle the whole file. */
export const RELEASE_VERSION = '1.0.0';
