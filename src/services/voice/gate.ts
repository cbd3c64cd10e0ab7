import type { Language } from "../../validation/basics";
import type { Model, Recogniser } from "./recogniser";

export type Clearance = { language: Language } & (Model | { state: "permission" | "noMicrophone" });

export type VoiceRequest = {
  /** Null follows the app's language, or English where the device lacks that. */
  chosen: Language | null;
  appLanguage: Language;
  microphone: "ask" | "check" | "skip";
};

/** Whether voice entry may run on this device alone. Whatever cannot be confirmed is refused. */
export const passGate = async (
  recogniser: Recogniser,
  { chosen, appLanguage, microphone }: VoiceRequest,
): Promise<Clearance> => {
  const language = chosen ?? appLanguage;
  try {
    const access =
      microphone === "skip" ? "granted" : await recogniser.microphone(microphone === "ask");
    if (access !== "granted") return { language, state: access };
    const model = await recogniser.modelFor(language);
    return model.state === "notInThisLanguage" && chosen === null
      ? { language: "en", ...(await recogniser.modelFor("en")) }
      : { language, ...model };
  } catch {
    return { language, state: "notOnThisDevice" };
  }
};
