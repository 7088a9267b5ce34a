// Since Android 12, allowBackup="false" no longer stops the copy to a new phone.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { withAndroidResource } = require('./withAndroidResource');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
`;

const withRulesAttribute = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

module.exports = config =>
  withAndroidResource(
    withRulesAttribute(config),
    'xml/data_extraction_rules.xml',
    EXTRACTION_RULES,
  );
