import { version as nitroVersion } from "react-native-nitro-modules/package.json";
import type { Device } from "./device";
import { registry, standIn } from "./standIn";

const ABSENT =
  /FeatureFlags|Performance|(Mutation|Intersection)Observer|ViewTransition|FrameRate|^Timing|DevTools|RedBox|UIManager|^Expo|^EXDev|Unimodule/;

const constants = (values: object) => ({ getConstants: () => values });
const answerNo = (reply) => reply(false);

const mmkvFile = (values: Map<string, string>) =>
  standIn({
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => values.delete(key),
    contains: (key) => values.has(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
    get length() {
      return values.size;
    },
  });

const nitro = ({ files }: Device) =>
  standIn({
    version: nitroVersion,
    box: (boxed) => ({ unbox: () => boxed }),
    createHybridObject: () =>
      standIn({
        getBaseDirectory: () => "/",
        existsMMKV: (id) => files.has(id),
        deleteMMKV: (id) => files.delete(id),
        createMMKV: ({ id }) => mmkvFile(files.get(id) ?? files.set(id, new Map()).get(id)!),
      }),
  });

/** React Native's own modules and those of the libraries that are not Expo's. */
export const turboModules = (
  device: Device,
  global,
  emptyObject: () => object,
  own: Record<string, object>,
) => {
  const { width, height, fontScale, bars } = device;
  const window = { width, height, fontScale, scale: 2 };
  const installing = (name: string, proxy: object) => () => Boolean((global[name] = proxy));
  const modules = {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      Version: 35,
      osVersion: "26.0",
      interfaceIdiom: "phone",
    }),
    DeviceInfo: constants({ Dimensions: { window, screen: window } }),
    SourceCode: constants({ scriptURL: "file:///main.jsbundle" }),
    AppState: constants({ initialAppState: "active" }),
    RNCSafeAreaContext: constants({
      initialWindowMetrics: {
        insets: { ...bars, left: 0, right: 0 },
        frame: { x: 0, y: 0, width, height },
      },
    }),
    Appearance: { getColorScheme: () => "dark" },
    IntentAndroid: { getInitialURL: async () => null },
    AccessibilityInfo: { isTouchExplorationEnabled: answerNo, isReduceMotionEnabled: answerNo },
    AccessibilityManager: {
      getCurrentVoiceOverState: answerNo,
      getCurrentReduceMotionState: answerNo,
    },
    NativeMicrotasksCxx: { queueMicrotask },
    NitroModules: { install: () => void (global.NitroModulesProxy = nitro(device)) },
    WorkletsModule: {
      installTurboModule: installing("__workletsModuleProxy", standIn({}, emptyObject)),
    },
    ReanimatedModule: {
      installTurboModule: installing(
        "__reanimatedModuleProxy",
        standIn({}, () => 0),
      ),
    },
    ...own,
  };
  return registry(ABSENT, (name) => standIn({ ...constants({}), ...modules[name] }));
};
