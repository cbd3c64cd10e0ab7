import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Scanlines } from "../scanlines/Scanlines";

type Props = { aboveTabs?: boolean; children: ReactNode };

/** A screen's ground, which keeps its content clear of the system's bars. */
export const Backdrop = ({ aboveTabs = false, children }: Props): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingBottom: aboveTabs ? 0 : bottom }}
    >
      <Scanlines />
      {children}
    </View>
  );
};
