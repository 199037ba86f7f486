import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUDE_DOCUMENTS_SOURCE = `    do {
      var documentsURL = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup failed: %@", error.localizedDescription)
    }`;

/**
 * Excludes Documents, which holds the databases and the diagnostics, from iPhone backups at every
 * launch. App Review guideline 5.1.3(ii) forbids health data in iCloud.
 */
const withoutCloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SOURCE,
      tag: 'exclude-documents',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withoutCloudBackup;
