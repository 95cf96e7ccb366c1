/** Returns the last segment of `path`. Some Windows zip tools separate segments with a backslash. */
export function getFileName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}
