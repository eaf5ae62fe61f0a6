import path from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` alone still lets the data be copied to a new phone. */
const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const everything = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({
        path: path.join(resources, 'xml', `${RULES}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything },
        },
      });
      return mod;
    },
  ]);

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });

/** expo-sqlite's folder is one that iCloud backs up, and only native code can mark it otherwise. */
const EXCLUDE_DATABASES = `    do {
      var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try databases.setResourceValues(values)
    } catch {
      NSLog("The trips could not be excluded from backups: %@", error.localizedDescription)
    }`;

const withDatabasesExcluded: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASES,
      tag: 'without-backup',
      comment: '//',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
    }).contents;
    return mod;
  });

/** Trips say where a driver was and how fast, so they stay out of every backup. */
const withoutBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withRulesInManifest, withDatabasesExcluded]);

export default withoutBackup;
