import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer; these rules do. */
const withoutAndroidBackup: ConfigPlugin = config => {
  config = withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return mod;
  });

  return withDangerousMod(config, [
    'android',
    async mod => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      const exclude = STORAGE_DOMAINS.map(domain => ({ $: { domain, path: '.' } }));
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RULES_RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
        },
      });
      return mod;
    },
  ]);
};

export default withoutAndroidBackup;
