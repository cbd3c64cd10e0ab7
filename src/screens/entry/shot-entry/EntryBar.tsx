import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, BackButton, Button } from "../../../components";
import type { KeypadState } from "../hooks/useKeypad";
import { FinishButton } from "./FinishButton";
import { LeadIn } from "./LeadIn";
import { useLive } from "./live";

type Props = { sessionId: string; full: boolean; keys: KeypadState; points: number };

/** Counts the shots that are logged, so that 60/60 only ever means done. */
const Counter = ({ points }: Pick<Props, "points">): ReactElement => {
  const { shots, plannedShots } = useLive().session;
  return <AppText testID="counter" points={points}>{`${shots.length}/${plannedShots}`}</AppText>;
};

export const EntryBar = ({ sessionId, full, keys, points }: Props): ReactElement => {
  const { t } = useTranslation();
  const { goBack, navigate } = useNavigation();
  return (
    <View className="flex-row items-center pr-2 pt-0.5">
      <BackButton onPress={goBack} />
      <View accessible role="heading" className="grow">
        <LeadIn words={t("read.figures.shots")} />
        <Counter points={points} />
      </View>
      <View className="shrink flex-row gap-1">
        <Button
          label={t("sessionMenu.title")}
          size="small"
          onPress={() => keys.settle(() => navigate("SessionMenu", { sessionId }))}
        />
        {!full && <FinishButton keys={keys} />}
      </View>
    </View>
  );
};
