import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { NativeProject } from './NativeProject';

const project = new NativeProject();
before(() => project.generate());
after(() => project.remove());

describe('the iOS project', () => {
  const readInfoPlist = (): Record<string, unknown> => project.readPlist('ios/Duskline/Info.plist');
  const readXcodeProject = (): string => project.readText('ios/Duskline.xcodeproj/project.pbxproj');

  it('has location as its only background mode', () => {
    assert.deepEqual(readInfoPlist().UIBackgroundModes, ['location']);
  });

  it('describes no permission that the app does not use', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), [
      // expo-dev-client adds this one, and a build phase removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('has the time-sensitive entitlement and no push entitlement', () => {
    assert.deepEqual(project.readPlist('ios/Duskline/Duskline.entitlements'), {
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('supports Live Activities', () => {
    assert.equal(readInfoPlist().NSSupportsLiveActivities, true);
  });

  it('embeds the widget extension', () => {
    assert.match(readXcodeProject(), /LockScreenWidget\.appex in Embed Foundation Extensions/);
    assert.match(readXcodeProject(), /INFOPLIST_FILE = "\.\.\/targets\/lock-screen-widget\//);
  });

  it('has the same deployment target for the app and the widget', () => {
    const targets = new Set(readXcodeProject().match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g));
    assert.deepEqual([...targets], ['16.4']);
  });

  it('has the same HikeAttributes in the module and the widget', () => {
    assert.equal(
      project.readText('modules/lock-screen/ios/HikeAttributes.swift'),
      project.readText('targets/lock-screen-widget/HikeAttributes.swift'),
    );
  });

  it('opens copies of GPX documents', () => {
    const infoPlist = readInfoPlist();
    assert.match(JSON.stringify(infoPlist.CFBundleDocumentTypes), /com\.topografix\.gpx/);
    assert.match(JSON.stringify(infoPlist.UTImportedTypeDeclarations), /com\.topografix\.gpx/);
    assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
  });

  it('uses the scene life cycle', () => {
    assert.ok('UIApplicationSceneManifest' in readInfoPlist());
  });

  it('installs the MapLibre package', () => {
    assert.match(project.readText('ios/Podfile'), /\$MLRN\.post_install/);
  });
});

describe('the Android project', () => {
  async function readMainActivity(): Promise<AndroidConfig.Manifest.ManifestActivity> {
    return AndroidConfig.Manifest.getMainActivityOrThrow(await project.readAppManifest());
  }

  it('requests exactly the permissions that the app uses', async () => {
    const expectedNames = [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'POST_PROMOTED_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ];
    assert.deepEqual(
      await project.listAndroidPermissions(),
      expectedNames.map((name) => `android.permission.${name}`),
    );
  });

  it('is locked to portrait', async () => {
    assert.equal((await readMainActivity()).$['android:screenOrientation'], 'portrait');
  });

  it('opens GPX documents, also when they are labelled as binary data', async () => {
    const filters = (await readMainActivity())['intent-filter'] ?? [];
    const mimeTypes = filters.flatMap(({ data = [] }) =>
      data.map(({ $ }) => $['android:mimeType']),
    );
    assert.ok(mimeTypes.includes('application/gpx+xml'));
    assert.ok(mimeTypes.includes('application/octet-stream'));
  });

  it('ignores a document that Android delivers a second time', () => {
    const source = project.readText('android/app/src/main/java/app/duskline/MainActivity.kt');
    assert.match(source, /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*super\.onCreate/s);
  });

  it('links MapLibre', () => {
    assert.ok('@maplibre/maplibre-react-native' in project.listAndroidReactNativeModules());
  });
});

describe('autolinking', () => {
  for (const platform of ['apple', 'android'] as const) {
    it(`finds the lock-screen module and the location task for ${platform}`, () => {
      const names = project.listExpoModules(platform).map(({ packageName }) => packageName);
      const requiredNames = ['lock-screen', 'expo-location', 'expo-task-manager'];
      assert.deepEqual(
        requiredNames.filter((name) => !names.includes(name)),
        [],
      );
    });
  }
});
