// Checks the iOS and Android bundles of `npm run build`, through their source maps.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const readJson = (path) => JSON.parse(readFileSync(`dist/release/${path}`, 'utf8'));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds nothing from dev/, test/ or gateway/`, () => {
    const { sources } = readJson(`${readJson('metadata.json').fileMetadata[platform].bundle}.map`);
    assert.ok(sources.includes('/services/readItems.js'));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|gateway|bench)\//.test(source)),
      [],
    );
  });
}
