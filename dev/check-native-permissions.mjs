// Generates the native projects in a temporary directory and compares their permissions with these.
import { deepStrictEqual } from 'node:assert';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  // The image picker's camera needs it up to Android 9.
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = ['Camera', 'FaceID', 'PhotoLibrary', 'PhotoLibraryAdd'];
// The development client's build phase removes it from a release.
const IOS_DEBUG_PERMISSION = 'LocalNetwork';
const PROJECT_FILES = ['app.json', 'app.config.js', 'package.json', 'assets', 'i18n/native'];

function findMatches(path, pattern) {
  return [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, match]) => match);
}

function generateProjects(directory) {
  PROJECT_FILES.forEach((path) => cpSync(path, join(directory, path), { recursive: true }));
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
  execSync('expo prebuild --no-install', {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}

/** Gradle merges the libraries' manifests into the app's, which can remove their entries. */
function listAndroidPermissions(directory) {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const tags = Object.keys(packages)
    .map((path) => join(directory, path, 'android/src/main/AndroidManifest.xml'))
    .concat(join(directory, 'android/app/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => findMatches(path, /<uses-permission([^>]+)>/g));
  const getName = (tag) => /name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

function listIosPermissions(path) {
  const names = findMatches(path, /NS(\w+)UsageDescription/g);
  return names.filter((name) => name !== IOS_DEBUG_PERMISSION).sort();
}

const directory = mkdtempSync(join(tmpdir(), 'mithaq-prebuild-'));
try {
  generateProjects(directory);
  deepStrictEqual(listAndroidPermissions(directory), ANDROID_PERMISSIONS);
  for (const file of [
    'Info.plist',
    'Supporting/ar.lproj/InfoPlist.strings',
    'Supporting/en.lproj/InfoPlist.strings',
  ]) {
    const permissions = listIosPermissions(join(directory, 'ios/Mithaq', file));
    deepStrictEqual({ file, permissions }, { file, permissions: IOS_PERMISSIONS });
  }
  console.log('The native projects declare only the expected permissions.');
} finally {
  rmSync(directory, { recursive: true });
}
