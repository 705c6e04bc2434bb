const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ANDROID_FIREBASE_FILE = './google-services.json';
const IOS_FIREBASE_FILE = './GoogleService-Info.plist';

// The template and the libraries declare these for features that the app does not use.
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-application's install referrer.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications's launcher badges (ShortcutBadger).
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

function blockUnusedPermissions(config) {
  return { ...config, android: { ...config.android, blockedPermissions: BLOCKED_PERMISSIONS } };
}

// Firebase's config plugins fail prebuild without the project's files, which are not committed.
function addFirebase(config) {
  const hasFirebaseFiles = [ANDROID_FIREBASE_FILE, IOS_FIREBASE_FILE].every((file) =>
    existsSync(join(__dirname, file)),
  );
  if (!hasFirebaseFiles) return config;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: ANDROID_FIREBASE_FILE },
    ios: { ...config.ios, googleServicesFile: IOS_FIREBASE_FILE },
    plugins: [
      ...config.plugins,
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ],
  };
}

// The phones open only https links in an app, and verify them against the server's /.well-known.
function addAppLinks(config) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) return config;
  const host = new URL(apiUrl).hostname;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: ['/share/', '/open/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  return {
    ...config,
    android: { ...config.android, intentFilters: [intentFilter] },
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
  };
}

module.exports = ({ config }) => addAppLinks(addFirebase(blockUnusedPermissions(config)));
