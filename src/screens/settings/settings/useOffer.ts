import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { TreeItem } from "../../../components";
import { useBringing, useLocalChange, useServices } from "../../../hooks";

/** The menu's row for an offer that was declined, while there is anything to bring. */
export const useOffer = (): TreeItem | false => {
  const { t } = useTranslation();
  const { account } = useServices();
  const bringing = useBringing();
  const change = useLocalChange();
  return (
    useIsFocused() &&
    bringing.offer() !== undefined && {
      label: t("bring.title"),
      onPress: () => change(() => account.state.update({ offer: "due" })),
    }
  );
};
