export type Device = {
  os: "android" | "ios";
  width: number;
  height: number;
  /** The status bar, and the navigation or home bar. */
  bars: { top: number; bottom: number };
  fontScale: number;
  /** What outlasts a kill: MMKV's files by name, and the keychain. */
  files: Map<string, Map<string, string>>;
  keychain: Map<string, string>;
};

export const SIZES = {
  "320x568 with a status bar": {
    width: 320,
    height: 568,
    bars: { top: 24, bottom: 0 },
    fontScale: 1,
  },
  "360x640 with system bars": {
    width: 360,
    height: 640,
    bars: { top: 24, bottom: 48 },
    fontScale: 1,
  },
  "390x844 with large text": {
    width: 390,
    height: 844,
    bars: { top: 47, bottom: 34 },
    fontScale: 1.3,
  },
};

export const newDevice = (os: Device["os"], size = SIZES["360x640 with system bars"]): Device => ({
  os,
  ...size,
  files: new Map(),
  keychain: new Map(),
});
