import { getLocales } from "expo-localization";

/** How the phone's owner writes dates and numbers, whichever language the app shows. */
export const deviceRegion = (): { region: string | null; decimalComma: boolean } => {
  const [{ regionCode, decimalSeparator }] = getLocales();
  return { region: regionCode, decimalComma: decimalSeparator === "," };
};
