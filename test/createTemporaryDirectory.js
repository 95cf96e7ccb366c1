const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Creates the parent of every test journal's files, and deletes it when the process exits. */
module.exports = function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'tinemark-run-'));
  process.env.TEST_TEMPORARY_DIRECTORY = directory;
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
};
