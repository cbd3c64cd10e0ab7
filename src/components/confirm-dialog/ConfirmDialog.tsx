import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { AppText } from "../app-text/AppText";
import { Button } from "../button/Button";

type Props = { question: string; confirmLabel: string; onConfirm(): void; onCancel(): void };

/** Shows while it is mounted. */
export const ConfirmDialog = ({
  question,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Modal transparent aria-label={question} onRequestClose={onCancel}>
      <View className="flex-1 items-center justify-center bg-ground/90 p-4">
        <View className="w-full max-w-sm gap-4 border-2 border-caution bg-ground p-4">
          <AppText size="large" tone="caution">
            {question}
          </AppText>
          <View className="flex-row gap-2">
            <Button label={t("common.cancel")} onPress={onCancel} className="flex-1" />
            <Button label={confirmLabel} onPress={onConfirm} className="flex-1" />
          </View>
        </View>
      </View>
    </Modal>
  );
};
