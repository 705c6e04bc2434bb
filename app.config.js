const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ANDROID_FIREBASE_FILE = './google-services.json';
const IOS_FIREBASE_FILE = './GoogleService-Info.plist';

// Firebase's config plugins fail prebuild without the project's files, which are not committed.
module.exports = ({ config }) => {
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
};
