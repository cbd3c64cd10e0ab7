const { withPodfile } = require("expo/config-plugins");

const SWITCH = "ENV['EXPO_MLKIT_OCR_DISABLE_MLKIT'] = '1'";

/**
 * Has expo-mlkit-ocr read with Apple's Vision, and link no ML Kit on iOS. Its own plugin sets the
 * same switch, but breaks a Podfile that it has been through before.
 */
module.exports = (config) =>
  withPodfile(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(SWITCH)) mod.modResults.contents = `${SWITCH}\n${contents}`;
    return mod;
  });
