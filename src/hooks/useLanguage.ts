import type { Language } from "../validation/basics";
import { useLocalChange } from "./useLocalChange";
import { useAccountState, useServices } from "./useServices";

/** The app's language: the phone's own until the user chooses one. */
export const useLanguage = (): [Language, (language: Language) => void] => {
  const { account, platform } = useServices();
  const change = useLocalChange();
  return [
    useAccountState().language ?? platform.deviceLanguage,
    (language) => void change(() => account.state.update({ language })),
  ];
};
