const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const NAME = "log_transfer_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

// An include leaves out all else, and a missing section would take everything.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join("\n")}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="mmkv" />
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, `${NAME}.xml`), RULES);
      return mod;
    },
  ]);

/** Has Android take the log along in a phone-to-phone transfer, and never to a cloud. */
module.exports = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${NAME}`;
    return mod;
  });
