import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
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

/** React Native ships no Hermes compiler for Linux on Arm. */
const HERMES_DIRECTORY_NAMES: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};
const hermesDirectoryName = HERMES_DIRECTORY_NAMES[`${process.platform}-${process.arch}`];

function listOutputPaths(platform: string, extension: string): string[] {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => join(directory, name));
}

/** Returns the path of each module in the bundle, from the repository root, as in `/index.ts`. */
function listBundledSources(platform: string): string[] {
  return listOutputPaths(platform, '.map')
    .map((path) => JSON.parse(readFileSync(path, 'utf8')))
    .flatMap((sourceMap) => sourceMapSchema.parse(sourceMap).sources);
}

/** Throws on syntax or a regular expression that Hermes does not support. */
function compileWithHermes(directoryName: string, bundlePath: string): void {
  const compilerDirectory = join(REPOSITORY_DIRECTORY, 'node_modules/hermes-compiler/hermesc');
  const args = ['-O0', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath];
  execFileSync(join(compilerDirectory, directoryName, 'hermesc'), args);
}

before(() => {
  // Expo's own bytecode step is skipped: its optimiser and source map take longer than the check.
  const args = ['export', '--no-bytecode', '--no-minify', '--source-maps'];
  args.push('--output-dir', outputDirectory);
  args.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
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

    if (hermesDirectoryName !== undefined) {
      it('compiles to Hermes bytecode', () => {
        const [bundlePath] = listOutputPaths(platform, '.js');
        assert.ok(bundlePath);
        compileWithHermes(hermesDirectoryName, bundlePath);
      });
    }
  });
}
