import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FactList, Loaded, Notice, Screen } from "../../../components";
import { useClubWords, useProfile, useRemote } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { awaitsConfirmation, awaitsPayment } from "../../../rules/range/fees";
import type { ScreenProps } from "../../../types/routes";
import { AdminActions } from "./AdminActions";
import { HowToPay } from "./HowToPay";
import { ReportPaid } from "./ReportPaid";

export const FeeDetails = ({ route }: ScreenProps<"FeeDetails">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { memberName } = useClubWords();
  const { id: myId, role } = useProfile();
  const { feeId } = route.params;
  const remote = useRemote(["fee", feeId], (api) => api.getFee({ params: { id: feeId } }));
  const mustPay = remote.data?.userId === myId && awaitsPayment(remote.data);
  // An admin marks their own fee like any other, with no report first.
  const foot =
    remote.data &&
    (role === "admin" ? (
      <AdminActions fee={remote.data} />
    ) : (
      mustPay && <ReportPaid fee={remote.data} />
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
