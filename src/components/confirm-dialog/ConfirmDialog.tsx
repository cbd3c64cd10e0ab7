import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText } from "../app-text/AppText";
import { Button } from "../button/Button";
import { Overlay } from "../overlay/Overlay";

type Props = {
  question: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  /** A second answer, which takes the place of Cancel. Back still cancels. */
  other?: { label: string; onPress(): void };
};

/** Shows while it is mounted. In very large text the question scrolls, and the answers stay. */
export const ConfirmDialog = ({
  question,
  confirmLabel,
  onConfirm,
  onCancel,
  other,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Overlay label={question} onClose={onCancel}>
      <View className="flex-1 items-center justify-center bg-ground/90 p-4">
        <View className="max-h-[80%] w-full max-w-sm gap-4 border-2 border-caution bg-ground p-4">
          <ScrollView tabIndex={0} alwaysBounceVertical={false} className="shrink grow-0">
            <AppText size="large" tone="caution">
              {question}
            </AppText>
          </ScrollView>
          <View className="flex-row gap-2">
            <Button label={t("common.cancel")} onPress={onCancel} {...other} className="flex-1" />
            <Button label={confirmLabel} onPress={onConfirm} className="flex-1" />
          </View>
        </View>
      </View>
    </Overlay>
  );
};
