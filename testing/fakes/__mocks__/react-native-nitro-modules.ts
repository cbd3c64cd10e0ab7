// MMKV keeps its data in memory under Jest, and never reaches for its native half.
export const NitroModules = {};
