import { Handjet_400Regular } from "@expo-google-fonts/handjet/400Regular";
import { VT323_400Regular } from "@expo-google-fonts/vt323/400Regular";
import { loadAsync } from "expo-font";
import { loadWords } from "../i18n/loadWords";
import { deviceLanguage } from "../services/device/deviceLanguage";
import { writeBehind } from "../services/device/openDisk";

export const FONTS = { VT323_400Regular, Handjet_400Regular };

/**
 * Starts at once all that the first screen would wait for in turn: the stores, the fonts and the
 * likeliest language. Whoever needs one asks for it again, and hears of a failure then.
 */
export const headStart = (): void => {
  for (const loading of [writeBehind?.load(), loadWords(deviceLanguage()), loadAsync(FONTS)])
    loading?.catch(() => {});
};
