import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const PUSH_PERMISSION = 'com.google.android.c2dm.permission.RECEIVE';

/** Declared by ShortcutBadger, a dependency of expo-notifications. The app sets no badge count. */
export const BADGE_PERMISSIONS = [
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

export const DISABLED_FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** Removes the push and badge capabilities that expo-notifications adds. */
const withLocalNotificationsOnly: ConfigPlugin = config => {
  config = withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

  config = withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const flag of DISABLED_FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return mod;
  });

  return AndroidConfig.Permissions.withBlockedPermissions(config, [
    PUSH_PERMISSION,
    ...BADGE_PERMISSIONS,
  ]);
};

export default withLocalNotificationsOnly;
