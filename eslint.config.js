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

const NETWORK = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource", "RTCPeerConnection"];
const ONLY_BY_API = "The API client is the app's one way to the network.";
const NO_NETWORK = [...NETWORK, "sendBeacon", "createUploadTask"].map((property) => ({
  property,
  message: ONLY_BY_API,
}));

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
      "no-restricted-properties": ["error", ...NOT_ON_PHONES, ...NO_NETWORK],
      "no-restricted-globals": [
        "error",
        ...NETWORK.map((name) => ({ name, message: ONLY_BY_API })),
      ],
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
    files: ["src/{components,hooks,screens}/index.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "ExportAllDeclaration",
          message: "Name each export. `export *` runs its module at launch, used or not.",
        },
      ],
    },
  },
  {
    // These screens hold transcripts and photos, and could take the client from the workspace.
    files: ["src/screens/entry/shot-entry/{voice,scan}/*"],
    ignores: tests,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Identifier[name=/^(api|apiFor|useRemote|useRemoteList)$/]",
          message: "Nothing that is heard or photographed goes to a server.",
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
