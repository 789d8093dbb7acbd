import type { ExpoConfig } from 'expo/config';

// Expo loads this file on its own, so it cannot import src/core/tokens.ts.
const BLACK = '#000000';
const AMBER = '#FFB000';

const APPLICATION_ID = 'app.duskline';
const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';
const GPX_MIME_TYPE = 'application/gpx+xml';
const NOTIFICATION_ICON = './assets/app/notification-icon.png';

/** Permissions that the project template and libraries declare, and that the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push messages, from the Firebase dependency of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  // Icon badges, from its ShortcutBadger dependency.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Release builds block cleartext HTTP, and have no Metro host to fall back on. */
function assertReleaseServerUrl(serverUrl: string | undefined): void {
  if (serverUrl !== undefined && serverUrl.startsWith('https://') && URL.canParse(serverUrl))
    return;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an HTTPS URL in a release build, received ${serverUrl || 'nothing'}`,
  );
}

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  appleTeamId: process.env.APPLE_TEAM_ID,
  config: { usesNonExemptEncryption: false },
  // Lets the sunset warning through a Focus mode.
  entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  infoPlist: {
    NSSupportsLiveActivities: true,
    // "Open with" hands the app a copy, which it can read without security-scoped access.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'GPX file',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [GPX_TYPE_IDENTIFIER],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
        UTTypeDescription: 'GPX file',
        UTTypeConformsTo: ['public.xml'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['gpx'],
          'public.mime-type': [GPX_MIME_TYPE],
        },
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  adaptiveIcon: {
    foregroundImage: './assets/app/adaptive-icon.png',
    monochromeImage: './assets/app/monochrome-icon.png',
    backgroundColor: BLACK,
  },
  // expo-task-manager persists its jobs, which crashes without this permission.
  permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      // Mail apps and file managers label GPX with any of these types.
      data: [
        GPX_MIME_TYPE,
        'application/gpx',
        'application/xml',
        'text/xml',
        'application/octet-stream',
      ].map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
};

const plugins: ExpoConfig['plugins'] = [
  // Expo applies the changes of the first plugin last, so these two see those of the libraries.
  './plugins/withoutPushEntitlement',
  './plugins/withoutBackgroundFetch',
  './plugins/withoutRepeatedDocumentIntent',
  'expo-router',
  '@bacons/apple-targets',
  '@maplibre/maplibre-react-native',
  // An app built with the iOS 27 SDK stops at launch without the scene life cycle.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Duskline uses your position to follow the trail and work out when you arrive.',
      locationAlwaysAndWhenInUsePermission:
        'Duskline keeps recording your hike, and warns you before sunset, if your phone closes the app on the way.',
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
    },
  ],
  ['expo-notifications', { icon: NOTIFICATION_ICON, color: AMBER }],
  [
    'expo-splash-screen',
    { image: './assets/app/splash-icon.png', imageWidth: 200, backgroundColor: BLACK },
  ],
];

export default function createAppConfig(): ExpoConfig {
  // Expo sets NODE_ENV to production when it bundles for a release.
  if (process.env.NODE_ENV === 'production') {
    assertReleaseServerUrl(process.env.EXPO_PUBLIC_API_URL);
  }
  return {
    name: 'Duskline',
    slug: 'duskline',
    scheme: 'duskline',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BLACK,
    primaryColor: AMBER,
    icon: './assets/app/icon.png',
    ios,
    android,
    plugins,
  };
}
