import { execFileSync } from 'node:child_process';

/** Returns the script's stdout. A non-zero exit code throws an error that contains its stderr. */
export function runNodeScript(scriptPath: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
