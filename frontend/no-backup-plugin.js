const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const EXCLUDED = ["root", "file", "database", "sharedpref"]
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join("");
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDED}</cloud-backup>
  <device-transfer>${EXCLUDED}</device-transfer>
</data-extraction-rules>
`;

/**
 * Queued reports hold an email address. From Android 12 on, `allowBackup: false` no longer stops a transfer to a new
 * phone; these rules do.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) => {
  const withRulesFile = withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, "no_backup.xml"), RULES);
      return mod;
    },
  ]);
  return withAndroidManifest(withRulesFile, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$["android:dataExtractionRules"] =
      "@xml/no_backup";
    return mod;
  });
};
