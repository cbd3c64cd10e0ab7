import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button, Notice } from "../../../components";
import { moreShots } from "../../../rules/session/running";
import type { Session } from "../../../validation/records/session";

/** Says why a full session takes no insert, before a score is keyed for it. */
export const NoRoom = ({ session }: { session: Session }): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const canGrow = moreShots(session) > 0;
  return (
    <ScrollView className="flex-1">
      <View className="gap-2">
        <Notice
          tone="caution"
          message={t(canGrow ? "corrections.planFull" : "corrections.atLimit")}
        />
        {canGrow && (
          <Button
            label={t("editSession.title")}
            onPress={() => navigate("EditSession", { sessionId: session.id })}
          />
        )}
      </View>
    </ScrollView>
  );
};
