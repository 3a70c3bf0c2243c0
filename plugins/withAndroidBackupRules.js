const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

async function copyRuleFiles(config) {
  const resourceDirectory = path.join(
    config.modRequest.platformProjectRoot,
    'app/src/main/res/xml',
  );
  await cp(path.join(__dirname, 'androidBackupRules'), resourceDirectory, { recursive: true });
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** expo-secure-store's own rules would leave the database and recordings out of every backup. */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', copyRuleFiles]),
    referenceRuleFiles,
  );
};
