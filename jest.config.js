// The tests of local days and weeks need a zone with daylight saving.
process.env.TZ = "Europe/Berlin";

// By default Babel rewrites classes and async functions for old engines, which is slow to do and to run.
const forNode = {
  configFile: false,
  presets: [["babel-preset-expo", { reanimated: false }]],
  plugins: ["dynamic-import-node"],
  caller: { isServer: true },
};
const forPhones = { caller: { name: "metro", bundler: "jest", platform: "ios", engine: "hermes" } };
// Looking up a global in Jest's sandbox is many times slower than in Node.
const sandboxInjectedGlobals = [
  "Array",
  "JSON",
  "Map",
  "Math",
  "Number",
  "Object",
  "Set",
  "String",
];

const esModules = ["cookie", "fastify-type-provider-zod"];
const nativeModules = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@gorhom",
  "nativewind",
];
const untransformed = (packages) => [`/node_modules/(?!(${packages.join("|")}))`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      roots: ["<rootDir>/src", "<rootDir>/backend", "<rootDir>/scripts"],
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["/src/services/device/"],
      transform: { "\\.[cm]?[jt]sx?$": ["babel-jest", forNode] },
      sandboxInjectedGlobals,
      transformIgnorePatterns: untransformed([...esModules, "expo/virtual"]),
      setupFilesAfterEnv: ["<rootDir>/testing/setup/setupLogic.ts"],
    },
    {
      displayName: "app",
      preset: "jest-expo",
      // testing/fakes/__mocks__ holds the device fakes, each named after the library that it replaces.
      roots: ["<rootDir>/src", "<rootDir>/testing"],
      testMatch: ["**/*.test.tsx", "**/src/services/device/**/*.test.ts"],
      transform: { "\\.[jt]sx?$": ["babel-jest", forPhones] },
      sandboxInjectedGlobals,
      resolver: "react-native-worklets/jest/resolver.js",
      moduleNameMapper: {
        // Tests look for text as it is written, without the marks that phones get between f and i.
        "^\\./ligatures$": "./ligatures.web",
        "\\.css$": "<rootDir>/testing/setup/noStyles.js",
        // The backend runs in these tests too, and needs the Node build.
        "^yaml$": require.resolve("yaml", { paths: [require.resolve("@fastify/swagger")] }),
      },
      transformIgnorePatterns: untransformed([...esModules, ...nativeModules]),
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: [
        "<rootDir>/testing/setup/setupLogic.ts",
        "<rootDir>/testing/setup/setupApp.ts",
      ],
    },
  ],
};
