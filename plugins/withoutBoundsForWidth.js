const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
const TEXT_STYLE = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };

/**
 * Android 15 breaks lines by glyph bounds, while React Native measures glyph advances. Mukta's
 * Devanagari headstroke overhangs its advance, so a label's last word would wrap out of view.
 */
module.exports = function withoutBoundsForWidth(config) {
  return withAndroidStyles(config, (modConfig) => {
    const styles = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: TEXT_STYLE,
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    modConfig.modResults = assignStylesValue(styles, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:textViewStyle',
      value: `@style/${TEXT_STYLE.name}`,
    });
    return modConfig;
  });
};
