const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }`;

/**
 * Excludes the Documents directory, where expo-sqlite keeps the local database, from iCloud and
 * computer backups. iOS has no Info.plist equivalent of Android's `allowBackup`.
 */
module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-ios-backup',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
