import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

import { withLaunchCode } from './with-launch-code';

const RULES_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// Documents holds the SQLite files and offline copies. iOS never backs up Caches, and AsyncStorage
// excludes its own directory.
const EXCLUDE_DOCUMENTS = `
    do {
      var documentsUrl = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents: %@", error.localizedDescription)
    }
`;

/**
 * Keeps local data out of system backups and phone-to-phone transfers. It holds copies of private
 * files, and a restored asset index would describe another phone's library.
 */
export const withNoSystemBackups: ConfigPlugin = (config) => {
  config.android = { ...config.android, allowBackup: false };
  config = withExtractionRulesFile(config);
  config = withExtractionRulesAttribute(config);
  return withLaunchCode(config, { tag: 'no-system-backups', swiftSource: EXCLUDE_DOCUMENTS });
};

/** Since Android 12, `allowBackup` no longer covers a transfer to a new phone. */
const withExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);

const withExtractionRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
