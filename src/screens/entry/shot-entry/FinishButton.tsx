import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components";
import { useWorkspace } from "../../../hooks";
import type { KeypadState } from "../hooks/useKeypad";
import { useLogged } from "../hooks/useLogged";

type Props = { full?: boolean; keys: KeypadState };

export const FinishButton = ({ full = false, keys }: Props): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { logbook } = useWorkspace();
  const unwrap = useLogged();
  const finish = (): void => {
    if (unwrap(logbook.setStage("debrief"))) navigate("Debrief");
  };
  return (
    <Button
      label={t("entry.finish")}
      size={full ? "large" : "small"}
      filled={full}
      onPress={() => keys.settle(finish, "finish")}
      className={full ? "grow" : ""}
    />
  );
};
