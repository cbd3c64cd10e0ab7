const { IOSConfig, withAppBuildGradle, withXcodeProject } = require("expo/config-plugins");

const KEY_LINE =
  'android.signingConfigs.debug.storeFile = file(System.getenv("SHOT_LOG_ANDROID_KEY") ?: System.getProperty("user.home") + "/.shot-log/android.keystore")';

/**
 * The template signs every build type with its `debug` configuration. Giving that one the private
 * key, which `scripts/android-key.mjs` makes, lets a development build and a release replace each other.
 */
const withPrivateKey = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(KEY_LINE)) mod.modResults.contents += `\n${KEY_LINE}\n`;
    return mod;
  });

/** Expo's CLI lets Xcode make or renew a profile only while the project names no team. */
const withoutTeam = (config) =>
  withXcodeProject(config, (mod) => {
    IOSConfig.DevelopmentTeam.updateDevelopmentTeamForPbxproj(mod.modResults, undefined);
    return mod;
  });

module.exports = (config) => withoutTeam(withPrivateKey(config));
