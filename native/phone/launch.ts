import { readdirSync, readFileSync } from "node:fs";
import { isDeepStrictEqual } from "node:util";
import { createContext, runInContext } from "node:vm";
import { createClock } from "@sinonjs/fake-timers";
import type { Device } from "./device";
import { expoModules } from "./expoModules";
import { createFabric } from "./fabric";
import { createGestures } from "./gestures";
import { layOut } from "./layout";
import { turboModules } from "./turboModules";

/** What Node has and Hermes lacks. */
const AS_HERMES = `
  delete globalThis.console;
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
  for (const name of Object.getOwnPropertyNames(Intl))
    if (!/^(Collator|NumberFormat|DateTimeFormat|getCanonicalLocales)$/.test(name)) delete Intl[name];
`;
const ERROR_LEVEL = 3;

/** The release bundle of the checkout in `root`, with each module counting itself as it runs. */
const bundleOf = ({ os }: Device, root: string) => {
  const folder = `${root}/dist/phones/_expo/static/js/${os}`;
  const name = readdirSync(folder).find((file) => /^index.*\.js$/.test(file));
  return readFileSync(`${folder}/${name}`, "utf8").replace(
    /^__d\(function .*\{$/gm,
    "$& modulesRun++;",
  );
};

/** Starts the release bundle on a device, under a clock that moves only in `wait`. */
export const launch = async (device: Device, { globals = {}, root = "." } = {}) => {
  const yoga = await (await import("yoga-layout/load")).loadYoga();
  const clock = createClock(Date.now(), 100_000);
  const started = clock.now;
  const errors: string[] = [];
  const global = createContext({ modulesRun: 0, ...globals });
  // Worklets copies only objects that were made in the app's own realm.
  const emptyObject = runInContext("() => ({})", global);
  const later = (work: () => void) => void clock.setTimeout(work, 1);

  let frames: ReturnType<typeof layOut> = new Map();
  const fabric = createFabric({
    emptyObject,
    frameOf: (tag) => frames.get(tag),
    onCommit: () => {
      const before = frames;
      frames = layOut(yoga, fabric.root, device);
      for (const { tag, fiber, props } of fabric.root.all) {
        const layout = frames.get(tag)?.own;
        if (props.onLayout && layout && !isDeepStrictEqual(layout, before.get(tag)?.own))
          later(() => fabric.dispatch(fiber, "topLayout", { layout }));
      }
    },
  });
  const gestures = createGestures((name, event) =>
    global.__rctDeviceEventEmitter.emit(name, event),
  );
  const noteError = (message: string) =>
    /feature flag/.test(message) || errors.push(message.slice(0, 800));

  Object.assign(global, {
    Date: clock.Date,
    setTimeout: (...words) => Number(clock.setTimeout(...words)),
    setInterval: (...words) => Number(clock.setInterval(...words)),
    clearTimeout: clock.clearTimeout,
    clearInterval: clock.clearInterval,
    requestAnimationFrame: (draw) => Number(clock.setTimeout(() => draw(clock.now - started), 16)),
    cancelAnimationFrame: clock.clearTimeout,
    nativePerformanceNow: () => clock.now - started,
    nativeLoggingHook: (message, level) => level >= ERROR_LEVEL && noteError(message),
    TextEncoder,
    HermesInternal: { hasPromise: () => true, getRuntimeProperties: () => ({}) },
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({ Constants: {} }),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: fabric.manager,
    expo: expoModules(device, later),
    nativeModuleProxy: turboModules(device, global, emptyObject, {
      NativeDOMCxx: fabric.dom,
      RNGestureHandlerModule: gestures.module,
      ExceptionsManager: { reportException: ({ message }) => noteError(message) },
    }),
  });
  runInContext(AS_HERMES, global);
  runInContext(bundleOf(device, root), global, { filename: `${device.os}.bundle` });

  /** Lets time pass, and fails on anything that the app threw or logged as an error. */
  const wait = async (ms: number) => {
    await clock.tickAsync(ms);
    if (errors.length > 0) throw new Error(errors.join("\n"));
  };
  await wait(0);
  global.RN$AppRegistry.runApplication("main", { rootTag: 1, initialProps: {}, fabric: true });
  await wait(1000);
  return {
    device,
    fabric,
    gestures,
    wait,
    now: () => clock.now - started,
    frameOf: ({ tag }) => frames.get(tag)!,
    modulesRun: (): number => global.modulesRun,
    speech: global.expo.modules.ExpoSpeechRecognition,
  };
};

export type Launched = Awaited<ReturnType<typeof launch>>;
