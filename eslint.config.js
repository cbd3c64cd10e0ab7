const js = require("@eslint/js");
const jest = require("eslint-plugin-jest");
const react = require("eslint-plugin-react");
const reactHooks = require("eslint-plugin-react-hooks");
const globals = require("globals");
const typescript = require("typescript-eslint");

// Hermes, the phones' engine, has none of these.
const NOT_ON_PHONES = [
  ...["toSorted", "isWellFormed", "toWellFormed"].map((property) => ({ property })),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...[
    "RelativeTimeFormat",
    "ListFormat",
    "DisplayNames",
    "DurationFormat",
    "Segmenter",
    "Locale",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
];

const tests = ["**/*.test.{ts,tsx}", "testing/**"];

module.exports = [
  { ignores: ["dist", ".expo", "android", "ios", "test-results"] },
  js.configs.recommended,
  ...typescript.configs.recommended,
  { languageOptions: { globals: { ...globals.node, ...globals.browser } } },
  { files: ["**/*.{js,cjs}"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["{src,backend,scripts}/**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: tests,
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "detect" } },
    rules: {
      ...reactHooks.configs.recommended.rules,
      "react/jsx-key": "error",
      // Words belong in the locale files.
      "react/jsx-no-literals": "error",
      "no-restricted-properties": ["error", ...NOT_ON_PHONES],
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Pressable", "TouchableOpacity", "TouchableHighlight"],
          message: "Use TapArea, which guards against double taps.",
        },
      ],
    },
  },
  {
    files: tests,
    ...jest.configs["flat/recommended"],
    rules: {
      ...jest.configs["flat/recommended"].rules,
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect*", "fc.assert"] }],
      "@typescript-eslint/no-explicit-any": "off",
    },
  },
];
