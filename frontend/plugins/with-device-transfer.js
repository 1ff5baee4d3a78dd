const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Trees, media and settings move to a new phone. Secure storage does not: its keys stay on the old one.
const TRANSFERRED_DOMAINS = ['file', 'database'];

function buildIncludes(attributes = '') {
  return TRANSFERRED_DOMAINS.map(
    (domain) => `<include domain="${domain}" path="." ${attributes}/>`,
  ).join('');
}

// A section with any <include> leaves out everything else, so cloud backups get no family data.
const PREFERENCES_ONLY =
  '<include domain="sharedpref" path="."/><exclude domain="sharedpref" path="SecureStore.xml"/>';

const RULE_FILES = {
  // Android 12 and later.
  'data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${PREFERENCES_ONLY}</cloud-backup><device-transfer>${buildIncludes()}</device-transfer></data-extraction-rules>`,
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>${PREFERENCES_ONLY}${buildIncludes('requireFlags="deviceToDeviceTransfer"')}</full-backup-content>`,
};

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [fileName, xml] of Object.entries(RULE_FILES)) {
        await writeFile(
          join(directory, fileName),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      }
      return modConfig;
    },
  ]);
}

/** Includes local trees in Android's phone-to-phone transfer and keeps them out of its cloud backup. */
module.exports = function withDeviceTransfer(config) {
  return withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    return modConfig;
  });
};
