import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

// Android leaves out all that isn't listed, and so the token, which is in shared preferences.
const include = [
  { domain: 'file', path: 'SQLite' }, // The whole folder, for the write-ahead log.
  { domain: 'file', path: 'originals' },
  { domain: 'file', path: 'photos' },
  { domain: 'file', path: 'thumbnails' },
  { domain: 'database', path: 'RKStorage' }, // AsyncStorage
].map((attributes) => ({ $: attributes }));

// Android 11 and older read the first file, and later versions the second.
const RULE_FILES = {
  diary_backup: { 'full-backup-content': { include } },
  diary_extraction: {
    'data-extraction-rules': { 'cloud-backup': { include }, 'device-transfer': { include } },
  },
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        await XML.writeXMLAsync({ path: path.join(folder, `${name}.xml`), xml });
      }
      return mod;
    },
  ]);

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/diary_backup',
      'android:dataExtractionRules': '@xml/diary_extraction',
    });
    return mod;
  });

// iOS backs up the document directory unasked, but AsyncStorage opts out by default.
const withAsyncStorageInBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

/** Puts the diary, and not the session token, in the phone's own backup and transfer. */
const withDiaryBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withRuleFiles, withRulesInManifest, withAsyncStorageInBackup]);

export default withDiaryBackup;
