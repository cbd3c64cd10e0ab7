const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// Without inlineRem, phones would take a rem as 14 and the browser as 16.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./src/theme/global.css",
  inlineRem: 16,
});
