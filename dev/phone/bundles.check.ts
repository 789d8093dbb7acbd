import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { z } from 'zod';

import { REPOSITORY_DIRECTORY, runExpoTool } from './runExpoTool';

const PLATFORMS = ['ios', 'android'];
const UNSHIPPED_SOURCE = /^\/(dev|test|server|bench)\/|\.test\.tsx?$|\/node_modules\/maplibre-gl\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const outputDirectory = mkdtempSync(join(tmpdir(), 'duskline-export-'));

/** Returns the path of each module in the bundle, from the repository root, as in `/index.ts`. */
function listBundledSources(platform: string): string[] {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')))
    .flatMap((sourceMap) => sourceMapSchema.parse(sourceMap).sources);
}

before(() => {
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  args.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  runExpoTool('expo', args, REPOSITORY_DIRECTORY);
});
after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    it('contains the production entry and the native map', () => {
      const sources = listBundledSources(platform);
      assert.ok(sources.includes('/index.ts'));
      assert.ok(sources.includes('/src/device/map/MapView.tsx'));
    });

    it('contains no code from dev/, test/, server/, bench/ or maplibre-gl', () => {
      const sources = listBundledSources(platform);
      assert.deepEqual(
        sources.filter((source) => UNSHIPPED_SOURCE.test(source)),
        [],
      );
    });
  });
}
