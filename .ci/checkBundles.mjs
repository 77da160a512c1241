import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server)\//;

const outputDirectory = process.argv[2];
const sourceMapPaths = readdirSync(outputDirectory, { recursive: true }).filter((path) => path.endsWith('.map'));
assert.equal(sourceMapPaths.length, 2, 'Expected one source map each for iOS and Android');

for (const path of sourceMapPaths) {
  const { sources } = JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
  assert.ok(sources.includes('/src/Root.tsx'), `${path} does not list sources relative to the repository root`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${path}: ${sources.length} modules, none from dev/, test/ or server/`);
}
