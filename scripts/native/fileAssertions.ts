import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';

export function assertFileExists(path: string, referrer: string): void {
  assert(existsSync(path), `${referrer} references ${path}, which does not exist`);
}

export function assertFileContains(path: string, expectedFragments: string[]): void {
  const content = readFileSync(path, 'utf8');
  for (const fragment of expectedFragments) {
    assert(content.includes(fragment), `${path} must contain ${fragment}`);
  }
}
