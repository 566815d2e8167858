import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import * as v from 'valibot';

import { compareWithAllowlist, IOS_ENTITLEMENTS, IOS_PERMISSION_KEYS } from './allowlist';
import { findFiles } from './files';

const PRIVACY_MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

const AccessedApisSchema = v.object({
  NSPrivacyAccessedAPITypes: v.optional(
    v.array(v.object({ NSPrivacyAccessedAPIType: v.string() })),
    [],
  ),
});

const NoDataCollectionSchema = v.object({
  NSPrivacyTracking: v.literal(false),
  NSPrivacyTrackingDomains: v.strictTuple([]),
  NSPrivacyCollectedDataTypes: v.strictTuple([]),
});

export function checkIosProject(prebuildDirectory: string, libraryDirectories: string[]): string[] {
  const appDirectory = path.join(prebuildDirectory, 'ios/Ektu');
  const entitlements = readPlist(path.join(appDirectory, 'Ektu.entitlements'));
  return [
    ...compareWithAllowlist('Entitlement', Object.keys(entitlements), IOS_ENTITLEMENTS),
    ...checkInfoPlist(readPlist(path.join(appDirectory, 'Info.plist'))),
    ...checkPrivacyManifest(
      readPlist(path.join(appDirectory, PRIVACY_MANIFEST_NAME)),
      libraryDirectories
        .flatMap(directory => findFiles(directory, PRIVACY_MANIFEST_NAME))
        .map(readPlist),
    ),
  ];
}

export function checkInfoPlist(info: Record<string, unknown>): string[] {
  const permissionKeys = Object.keys(info).filter(
    key => key.endsWith('UsageDescription') || key === 'UIBackgroundModes',
  );
  const problems = compareWithAllowlist('Info.plist key', permissionKeys, IOS_PERMISSION_KEYS);
  if (info.RCTAsyncStorageExcludeFromBackup !== true) {
    problems.push('RCTAsyncStorageExcludeFromBackup must be true');
  }
  return problems;
}

export function checkPrivacyManifest(appManifest: unknown, libraryManifests: unknown[]): string[] {
  const declaredApis = getAccessedApis(appManifest);
  const problems = [...new Set(libraryManifests.flatMap(getAccessedApis))]
    .filter(api => !declaredApis.includes(api))
    .map(api => `${PRIVACY_MANIFEST_NAME} omits ${api}, which a linked library uses`);
  if (!v.is(NoDataCollectionSchema, appManifest)) {
    problems.push(`${PRIVACY_MANIFEST_NAME} must declare no tracking and no collected data`);
  }
  return problems;
}

function getAccessedApis(manifest: unknown): string[] {
  return v
    .parse(AccessedApisSchema, manifest)
    .NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType);
}

function readPlist(filePath: string): Record<string, unknown> {
  return v.parse(v.record(v.string(), v.unknown()), plist.parse(readFileSync(filePath, 'utf8')));
}
