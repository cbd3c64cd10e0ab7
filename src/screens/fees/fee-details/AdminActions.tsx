import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, ConfirmButton, Notice } from "../../../components";
import { type Action, latestError, useAction, useLostReply, useWorkspace } from "../../../hooks";
import { awaitsPayment, paymentOf } from "../../../rules/range/fees";
import type { Fee } from "../../../validation/contract/fees";
import { PaymentForm } from "./PaymentForm";

type Props = { fee: Fee; removal: Action<Fee>; onChanged(fee: Fee): void };

export const AdminActions = ({ fee, removal, onChanged }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useWorkspace();
  const [marking, setMarking] = useState(false);
  const params = { id: fee.id };
  const reopen = useAction(api.markFee, onChanged);
  useLostReply(reopen, awaitsPayment(fee), () => onChanged(fee));
  const moveOn = (next: () => void): void => {
    for (const action of [reopen, removal]) action.reset();
    next();
  };
  return (
    <View className="flex-1 gap-2">
      <Notice message={latestError(reopen, removal)} />
      {!awaitsPayment(fee) && (
        <ConfirmButton
          label={t("fees.markUnpaid")}
          question={t("fees.unpaidQuestion")}
          busy={reopen.busy}
          onPress={() => reopen.run({ params, body: { paid: false, seen: [paymentOf(fee)] } })}
        />
      )}
      {fee.status !== "paid" && (
        <>
          <View className="flex-row gap-2">
            <ConfirmButton
              label={t("common.delete")}
              question={t("fees.deleteQuestion")}
              busy={removal.busy}
              onPress={() => removal.run(fee)}
              className="flex-1"
            />
            {fee.userId !== null && (
              <Button
                label={t("common.edit")}
                onPress={() => moveOn(() => navigation.navigate("FeeForm", { feeId: fee.id }))}
                className="flex-1"
              />
            )}
          </View>
          <Button label={t("fees.markPaid")} onPress={() => moveOn(() => setMarking(true))} />
        </>
      )}
      {marking && <PaymentForm fee={fee} onChanged={onChanged} onClose={() => setMarking(false)} />}
    </View>
  );
};
