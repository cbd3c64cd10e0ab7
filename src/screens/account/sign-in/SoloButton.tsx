import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog } from "../../../components";
import { useAccountState, useLocalChange, useServices } from "../../../hooks";
import { needsHomeScreen } from "../../../services/device/eviction";

/** A Home Screen app starts with empty storage, so an iPhone's user hears of it before logging. */
export const SoloButton = ({ disabled }: { disabled: boolean }): ReactElement => {
  const { t } = useTranslation();
  const { account } = useServices();
  const { soloProfile } = useAccountState();
  const change = useLocalChange();
  const [advising, setAdvising] = useState(false);
  const goSolo = (): void => {
    setAdvising(false);
    change(account.goSolo);
  };
  return (
    <>
      <Button
        label={t("solo.start")}
        disabled={disabled}
        onPress={() => (needsHomeScreen() && !soloProfile ? setAdvising(true) : goSolo())}
      />
      {advising && (
        <ConfirmDialog
          question={t("homeScreen.advice")}
          confirmLabel={t("homeScreen.stay")}
          onConfirm={goSolo}
          onCancel={() => setAdvising(false)}
        />
      )}
    </>
  );
};
