import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, ConfirmButton, Notice } from "../../../components";
import { useAction, useWorkspace } from "../../../hooks";
import { awaitsPayment } from "../../../rules/range/fees";
import type { Fee } from "../../../validation/contract/fees";
import { PaymentForm } from "./PaymentForm";

type Props = { fee: Fee };

export const AdminActions = ({ fee }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, sync } = useWorkspace();
  const [marking, setMarking] = useState(false);
  const params = { id: fee.id };
  const reopen = useAction(api.markFee, () => void sync.run());
  const removal = useAction(api.deleteFee, () => {
    navigation.goBack();
    void sync.run();
  });
  return (
    <View className="flex-1 gap-2">
      <Notice message={reopen.error ?? removal.error} />
      {!awaitsPayment(fee) && (
        <ConfirmButton
          label={t("fees.markUnpaid")}
          question={t("fees.unpaidQuestion")}
          busy={reopen.busy}
          onPress={() => reopen.run({ params, body: { paid: false } })}
        />
      )}
      {fee.status !== "paid" && (
        <>
          <View className="flex-row gap-2">
            <ConfirmButton
              label={t("common.delete")}
              question={t("fees.deleteQuestion")}
              busy={removal.busy}
              onPress={() => removal.run({ params })}
              className="flex-1"
            />
            {fee.userId !== null && (
              <Button
                label={t("common.edit")}
                onPress={() => navigation.navigate("FeeForm", { feeId: fee.id })}
                className="flex-1"
              />
            )}
          </View>
          <Button label={t("fees.markPaid")} onPress={() => setMarking(true)} />
        </>
      )}
      {marking && <PaymentForm fee={fee} onClose={() => setMarking(false)} />}
    </View>
  );
};
