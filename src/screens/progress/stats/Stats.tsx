import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Loaded, Screen, TextTabs, TrendChart } from "../../../components";
import { UpgradePrompt } from "../upgrade-prompt/UpgradePrompt";
import { useEntitlementRefresh } from "../hooks/useBilling";
import { usePaidAccess, useSyncOnFocus, useWholeHistory } from "../../../hooks";
import type { Scoring } from "../../../rules/shots/scoring";
import { ChartTab } from "./ChartTab";
import { ConsistencyTab } from "./ConsistencyTab";
import { FatigueTab } from "./FatigueTab";
import { GoalsTab } from "./GoalsTab";
import { SeriesTab } from "./SeriesTab";
import { SkillsTab } from "./SkillsTab";

const TABS = ["trend", "fatigue", "consistency", "series", "skills", "goals"] as const;

const CHARTS = {
  trend: TrendChart,
  fatigue: FatigueTab,
  consistency: ConsistencyTab,
  series: SeriesTab,
  skills: SkillsTab,
};

export const Stats = (): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("trend");
  const [scoring, setScoring] = useState<Scoring>();
  // A tab stays mounted behind other screens, where it must not slow a Finish by redrawing.
  const inView = useIsFocused();
  const history = useWholeHistory();
  useSyncOnFocus();
  useEntitlementRefresh();
  if (!usePaidAccess()) return <UpgradePrompt title={t("tabs.Stats.name")} />;
  return (
    <Screen
      title={t("tabs.Stats.name")}
      foot={
        <Button
          label={t("achievements.title")}
          onPress={() => navigate("Achievements")}
          className="flex-1"
        />
      }
    >
      <TextTabs
        size="tab"
        value={tab}
        onChange={setTab}
        tabs={TABS.map((value) => ({
          value,
          label: t(`stats.tabs.${value}.name`),
          short: t(`stats.tabs.${value}.short`),
        }))}
      />
      <Loaded remote={history}>{() => null}</Loaded>
      {inView &&
        (tab === "goals" ? (
          <GoalsTab />
        ) : (
          <ChartTab Chart={CHARTS[tab]} chosen={scoring} onChoose={setScoring} />
        ))}
    </Screen>
  );
};
