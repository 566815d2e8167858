import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

/**
 * React Native 0.86 measures text by advance width, while Android 15 breaks lines by glyph bounds,
 * which clips the last word when a glyph overhangs. This restores advance-width line breaking.
 * https://github.com/react/react-native/issues/53286
 */
const withAndroidTextClippingFix: ConfigPlugin = config =>
  withAndroidStyles(config, mod => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return mod;
  });

export default withAndroidTextClippingFix;
