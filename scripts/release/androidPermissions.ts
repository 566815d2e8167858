import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { BADGE_PERMISSIONS } from '../../plugins/withLocalNotificationsOnly';

export type PermissionEntry = { 'android:name': string; 'tools:node'?: string };

/** Maven artifacts are not installed by npm, so the permissions that they merge in are listed. */
const MAVEN_PERMISSIONS: Record<string, string[]> = {
  'androidx.media3:media3-exoplayer': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.WAKE_LOCK',
  ],
  'com.android.billingclient:billing': [
    'android.permission.ACCESS_NETWORK_STATE',
    'com.android.vending.BILLING',
  ],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': BADGE_PERMISSIONS,
};

export function getPermissionEntries({
  manifest,
}: AndroidConfig.Manifest.AndroidManifest): PermissionEntry[] {
  const elements = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  return elements.map(element => element.$);
}

export async function readLibraryPermissions(libraryDirectory: string): Promise<PermissionEntry[]> {
  const manifestPath = path.join(libraryDirectory, 'src/main/AndroidManifest.xml');
  const manifestEntries = existsSync(manifestPath)
    ? getPermissionEntries(await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath))
    : [];

  const buildScript = ['build.gradle', 'build.gradle.kts']
    .map(fileName => path.join(libraryDirectory, fileName))
    .filter(filePath => existsSync(filePath))
    .map(filePath => readFileSync(filePath, 'utf8'))
    .join('\n');
  const mavenEntries = Object.entries(MAVEN_PERMISSIONS)
    .filter(([artifact]) => buildScript.includes(`${artifact}:`))
    .flatMap(([, names]) => names.map(name => ({ 'android:name': name })));

  return [...manifestEntries, ...mavenEntries];
}

/** Follows Gradle's manifest merger: the union, less what the app marks `tools:node="remove"`. */
export function mergePermissions(
  appEntries: PermissionEntry[],
  libraryEntries: PermissionEntry[],
): string[] {
  const removedNames = appEntries
    .filter(entry => entry['tools:node'] === 'remove')
    .map(entry => entry['android:name']);
  const names = new Set([...appEntries, ...libraryEntries].map(entry => entry['android:name']));
  return [...names].filter(name => !removedNames.includes(name));
}
