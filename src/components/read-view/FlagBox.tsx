import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";
import { Button } from "../button/Button";
import type { FlagWords } from "./words/wordFlag";

/** A flag with its shots and reason: yellow where it warns, and quiet where chance explains it. */
export const FlagBox = ({ warns, title, reason, shots, allShots }: FlagWords): ReactElement => {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const tone = warns ? "caution" : "normal";
  return (
    <View className={`gap-1 border-2 p-3 ${warns ? "border-caution" : "border-faint"}`}>
      <AppText role="heading" aria-level={2} upper size={warns ? "large" : "body"} tone={tone}>
        {title}
      </AppText>
      <AppText size={warns ? "body" : "small"} tone={warns ? "caution" : "muted"}>
        {(unfolded && allShots) || shots}
      </AppText>
      <AppText>{reason}</AppText>
      {allShots && !unfolded ? (
        <Button
          label={t("history.showAll")}
          onPress={() => setUnfolded(true)}
          className="self-start"
        />
      ) : null}
    </View>
  );
};
