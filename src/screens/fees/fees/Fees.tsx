import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AddButton, Button, Card, RemoteList, Screen, TextTabs } from "../../../components";
import { useClubWords, useProfile, useRemoteList } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { awaitsConfirmation } from "../../../rules/range/fees";
import type { ScreenProps } from "../../../types/routes";
import { InstructionsForm } from "./InstructionsForm";

export const Fees = ({ navigation }: ScreenProps<"Fees">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { memberName } = useClubWords();
  const admin = useProfile().role === "admin";
  const [chosenTab, setEveryone] = useState(true);
  const everyone = admin && chosenTab;
  const [instructing, setInstructing] = useState(false);
  const fees = useRemoteList(["fees", everyone], (api, offset) =>
    (everyone ? api.listClubFees : api.listFees)({ query: { offset } }),
  );
  const tabs = [
    { value: true, label: t("fees.club") },
    { value: false, label: t("fees.mine") },
  ];
  const foot = admin && (
    <>
      <Button label={t("fees.howToPay")} onPress={() => setInstructing(true)} className="flex-1" />
      <AddButton label={t("fees.add")} onPress={() => navigation.navigate("FeeForm", {})} />
    </>
  );
  return (
    <Screen title={t("fees.title")} foot={foot}>
      {admin && <TextTabs tabs={tabs} value={everyone} onChange={setEveryone} />}
      <RemoteList remote={fees} empty={t("fees.none")}>
        {(fee) => (
          <Card
            verbatim
            title={memberName(fee.userName)}
            figure={format.money(fee.amountCents)}
            detail={[
              fee.description,
              `${t(`fees.status.${fee.status}`)} · ${format.day(fee.paidAt ?? fee.dueDate)}`,
            ]
              .filter(Boolean)
              .join("\n")}
            warning={awaitsConfirmation(fee) ? t("fees.reported") : undefined}
            onPress={() => navigation.navigate("FeeDetails", { feeId: fee.id })}
          />
        )}
      </RemoteList>
      {instructing && <InstructionsForm onClose={() => setInstructing(false)} />}
    </Screen>
  );
};
