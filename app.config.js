const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ANDROID_FIREBASE_FILE = './google-services.json';
const IOS_FIREBASE_FILE = './GoogleService-Info.plist';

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

module.exports = ({ config }) => addAppLinks(addFirebase(config));
