const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** A release build's lint runs out of the template's 512 MB of Metaspace. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "org.gradle.jvmargs",
      "-Xmx4096m -XX:MaxMetaspaceSize=1536m",
    );
    return mod;
  });
