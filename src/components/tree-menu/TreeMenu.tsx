import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";
import { TapArea } from "../tap-area/TapArea";

export type TreeItem = {
  label: string;
  /** Shown in brackets after the label. */
  value?: string;
  /** The value is the user's own text, and keeps its case. */
  verbatim?: boolean;
  /** Makes the row a switch, whose value is On or Off. */
  on?: boolean;
  onPress(): void;
};

type Props = {
  title: string;
  /** A `false` leaves its row out. */
  items: readonly (TreeItem | false)[];
};

const Branch = ({ item, last }: { item: TreeItem; last: boolean }): ReactElement => {
  const { t } = useTranslation();
  const { label, on, verbatim = false, onPress } = item;
  const value = on === undefined ? item.value : t(on ? "common.on" : "common.off");
  const lead = value === undefined ? label : t("common.fact", { label });
  return (
    <TapArea
      role={on === undefined ? "button" : "switch"}
      aria-label={on === undefined ? lead + (value ?? "") : label}
      aria-checked={on}
      onPress={onPress}
      className="group min-h-12 flex-row gap-2 pl-2 active:bg-phosphor"
    >
      <View className="w-6">
        <View className="flex-1 border-b-2 border-l-2 border-phosphor" />
        <View className={`flex-1 border-l-2 ${last ? "border-transparent" : "border-phosphor"}`} />
      </View>
      <AppText tone="pressable" className="flex-1 self-center py-1">
        <AppText upper tone="pressable">
          {lead}
        </AppText>
        {value !== undefined && (
          <AppText upper={!verbatim} tone="pressable">{`[${value}]`}</AppText>
        )}
      </AppText>
    </TapArea>
  );
};

/** A menu drawn as a directory tree. */
export const TreeMenu = ({ title, items }: Props): ReactElement => {
  const shown = items.filter((item) => item !== false);
  return (
    <View>
      <AppText
        role="heading"
        aria-level={2}
        aria-label={title}
        upper
        size="large"
      >{`${title}/`}</AppText>
      {shown.map((item, index) => (
        <Branch key={item.label} item={item} last={index === shown.length - 1} />
      ))}
    </View>
  );
};
