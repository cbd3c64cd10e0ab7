import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FactList, Loaded, Notice, Screen } from "../../../components";
import {
  useAction,
  useClubWords,
  useLostReply,
  useProfile,
  useRemote,
  useWorkspace,
} from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { awaitsConfirmation, awaitsPayment, paymentOf } from "../../../rules/range/fees";
import type { ScreenProps } from "../../../types/routes";
import type { Fee } from "../../../validation/contract/fees";
import { AdminActions } from "./AdminActions";
import { HowToPay } from "./HowToPay";
import { ReportPaid } from "./ReportPaid";

export const FeeDetails = ({ route, navigation }: ScreenProps<"FeeDetails">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { memberName } = useClubWords();
  const { id: myId, role } = useProfile();
  const { api, sync } = useWorkspace();
  const { feeId } = route.params;
  const remote = useRemote(["fee", feeId], (api) => api.getFee({ params: { id: feeId } }));
  const mustPay = remote.data?.userId === myId && awaitsPayment(remote.data);
  const show = (changed: Fee): void => {
    remote.amend(() => changed);
    void sync.run();
  };
  const leave = (): void => {
    navigation.goBack();
    void sync.run();
  };
  const removal = useAction(
    (fee: Fee) => api.deleteFee({ params: { id: feeId }, body: { seen: [paymentOf(fee)] } }),
    leave,
  );
  useLostReply(removal, remote.denied === true, leave);
  // An admin marks their own fee like any other, with no report first.
  const foot =
    remote.data &&
    (role === "admin" ? (
      <AdminActions fee={remote.data} removal={removal} onChanged={show} />
    ) : (
      mustPay && <ReportPaid fee={remote.data} onChanged={show} />
    ));
  return (
    <Screen title={t("fees.one")} foot={foot}>
      <Loaded remote={remote}>
        {(fee) => (
          <>
            <FactList
              facts={[
                { label: t("range.member"), value: memberName(fee.userName) },
                fee.description !== null && {
                  label: t("fees.description"),
                  value: fee.description,
                },
                { label: t("fees.amount"), value: format.money(fee.amountCents) },
                { label: t("fees.dueDate"), value: format.day(fee.dueDate) },
                {
                  label: t("range.status"),
                  value: t(`fees.status.${fee.status}`),
                  tone: fee.status === "overdue" ? "caution" : "normal",
                },
                fee.paidAt !== null && { label: t("fees.paidOn"), value: format.day(fee.paidAt) },
                fee.paymentRef === null
                  ? { label: t("fees.reference"), value: fee.reference }
                  : { label: t("fees.paymentRef"), value: fee.paymentRef },
              ]}
            />
            {awaitsConfirmation(fee) && <Notice tone="caution" message={t("fees.reported")} />}
            {mustPay && <HowToPay />}
          </>
        )}
      </Loaded>
    </Screen>
  );
};
