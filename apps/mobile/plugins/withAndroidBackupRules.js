const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

// An include list excludes everything else, so secure storage never leaves the device. Android skips the whole
// cloud backup above 25 MB, so photos are included only in device-to-device transfers.
const DATABASE_RULE = '<include domain="file" path="SQLite" />';
const PHOTO_RULE = '<include domain="file" path="photos" />';

const RULE_FILES = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${DATABASE_RULE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${DATABASE_RULE}</cloud-backup>
  <device-transfer>${DATABASE_RULE}${PHOTO_RULE}</device-transfer>
</data-extraction-rules>`,
};

/** @type {import('expo/config-plugins').Mod} */
async function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, rules] of Object.entries(RULE_FILES)) {
    await writeFile(
      path.join(outputDirectory, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
    );
  }
  return config;
}

/** @type {import('expo/config-plugins').Mod<import('expo/config-plugins').AndroidManifest>} */
function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), referenceRuleFiles);
