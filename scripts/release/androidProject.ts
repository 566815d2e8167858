import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';
import * as v from 'valibot';

import { DISABLED_FIREBASE_FLAGS } from '../../plugins/withLocalNotificationsOnly';
import { ANDROID_PERMISSIONS, compareWithAllowlist } from './allowlist';
import {
  getPermissionEntries,
  mergePermissions,
  readLibraryPermissions,
} from './androidPermissions';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

// AsyncStorage keeps progress in the `database` domain.
const ExcludesDatabaseSchema = v.tuple([
  v.object({
    exclude: v.pipe(
      v.array(v.object({ $: v.object({ domain: v.string(), path: v.literal('.') }) })),
      v.someItem(rule => rule.$.domain === 'database'),
    ),
  }),
]);

const ExtractionRulesSchema = v.object({
  'data-extraction-rules': v.object({
    'cloud-backup': ExcludesDatabaseSchema,
    'device-transfer': ExcludesDatabaseSchema,
  }),
});

export async function checkAndroidProject(
  prebuildDirectory: string,
  libraryDirectories: string[],
): Promise<string[]> {
  const sourceDirectory = path.join(prebuildDirectory, 'android/app/src/main');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, 'AndroidManifest.xml'),
  );
  const libraryEntries = await Promise.all(libraryDirectories.map(readLibraryPermissions));
  const permissions = mergePermissions(getPermissionEntries(manifest), libraryEntries.flat());
  return [
    ...compareWithAllowlist('Permission', permissions, ANDROID_PERMISSIONS),
    ...checkFirebaseFlags(manifest),
    ...(await checkBackup(manifest, sourceDirectory)),
    ...(await checkTextClippingFix(sourceDirectory)),
  ];
}

function checkFirebaseFlags(manifest: AndroidManifest): string[] {
  return DISABLED_FIREBASE_FLAGS.filter(
    flag => AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, flag) !== 'false',
  ).map(flag => `Manifest meta-data ${flag} must be false`);
}

async function checkBackup(manifest: AndroidManifest, sourceDirectory: string): Promise<string[]> {
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  if (attributes['android:allowBackup'] !== 'false') return ['android:allowBackup must be false'];

  const rulesResource = attributes['android:dataExtractionRules'];
  if (!rulesResource) return ['android:dataExtractionRules is not set'];

  const rulesPath = path.join(sourceDirectory, 'res', `${rulesResource.replace('@', '')}.xml`);
  return v.is(ExtractionRulesSchema, await XML.readXMLAsync({ path: rulesPath }))
    ? []
    : [`${rulesResource} must exclude domain "database" from cloud-backup and device-transfer`];
}

async function checkTextClippingFix(sourceDirectory: string): Promise<string[]> {
  const { Styles } = AndroidConfig;
  const styles = await Styles.readStylesXMLAsync({
    path: path.join(sourceDirectory, 'res/values/styles.xml'),
  });
  const theme = Styles.getStylesGroupAsObject(styles, Styles.getAppThemeGroup());
  return theme?.['android:useBoundsForWidth'] === 'false'
    ? []
    : ['AppTheme must set android:useBoundsForWidth to false'];
}
