import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

import { REPOSITORY_DIRECTORY, runExpoTool } from './runExpoTool';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'targets',
];

const sourceDirectorySchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(
    z.object({ packageName: z.string(), projects: z.array(sourceDirectorySchema).default([]) }),
  ),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: sourceDirectorySchema }) }),
  ),
});

/** The result of `expo prebuild` for both platforms, in a temporary directory. */
export class NativeProject {
  private readonly directory = mkdtempSync(join(tmpdir(), 'duskline-prebuild-'));

  generate(): void {
    for (const name of PREBUILD_INPUTS) {
      cpSync(join(REPOSITORY_DIRECTORY, name), join(this.directory, name), { recursive: true });
    }
    symlinkSync(join(REPOSITORY_DIRECTORY, 'node_modules'), join(this.directory, 'node_modules'));
    runExpoTool('expo', ['prebuild', '--no-install'], this.directory);
  }

  remove(): void {
    rmSync(this.directory, { recursive: true });
  }

  readText(path: string): string {
    return readFileSync(join(this.directory, path), 'utf8');
  }

  /** The parser returns objects without a prototype, which strict assertions treat as different. */
  readPlist(path: string): Record<string, unknown> {
    return structuredClone(plist.parse(this.readText(path)));
  }

  readAppManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
    return AndroidConfig.Manifest.readAndroidManifestAsync(
      join(this.directory, 'android/app/src/main/AndroidManifest.xml'),
    );
  }

  listExpoModules(platform: 'apple' | 'android'): z.infer<typeof expoModulesSchema>['modules'] {
    return expoModulesSchema.parse(this.runAutolinking('resolve', platform)).modules;
  }

  listAndroidReactNativeModules(): z.infer<typeof reactNativeModulesSchema>['dependencies'] {
    return reactNativeModulesSchema.parse(this.runAutolinking('react-native-config', 'android'))
      .dependencies;
  }

  /** Merges the app's manifest with those of the autolinked libraries, but not of Maven packages. */
  async listAndroidPermissions(): Promise<string[]> {
    const libraryManifestPaths = [
      ...this.listExpoModules('android').flatMap(({ projects }) => projects),
      ...Object.values(this.listAndroidReactNativeModules()).map(
        ({ platforms }) => platforms.android,
      ),
    ].map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
    const manifests = await Promise.all([
      this.readAppManifest(),
      ...libraryManifestPaths
        .filter(existsSync)
        .map(AndroidConfig.Manifest.readAndroidManifestAsync),
    ]);

    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const names = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
    return [...names].sort();
  }

  private runAutolinking(command: string, platform: string): unknown {
    const args = [command, '--platform', platform, '--json'];
    return JSON.parse(runExpoTool('expo-modules-autolinking', args, this.directory));
  }
}
