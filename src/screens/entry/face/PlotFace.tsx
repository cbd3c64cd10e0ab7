import { type ComponentProps, type ReactElement, type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { ShotGroup } from "../../../components";
import type { Position } from "../../../validation/records/session";
import { Loupe, type LoupeHandle } from "./Loupe";
import { useAiming } from "./useAiming";

type Props = Omit<ComponentProps<typeof ShotGroup>, "size"> & {
  decimal: boolean;
  /** Keep its identity: a new one starts the gesture afresh. */
  onPlot(position: Position): void;
  /** Buttons that go above the face or beside it, whichever leaves it larger. */
  tools?: ReactNode;
  toolsOnTheRight?: boolean;
};

/** A row and a column of tools, each with its gap. */
const TOOL_ROW = 52;
const TOOL_COLUMN = 72;

/** The face to plot on, as large as its room allows. The loupe takes the 180 pt above that room. */
export const PlotFace = ({
  decimal,
  onPlot,
  tools,
  toolsOnTheRight = false,
  ...group
}: Props): ReactElement => {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const loupe = useRef<LoupeHandle>(null);
  const { discipline, span } = group;
  const under = Math.min(width, height - (tools ? TOOL_ROW : 0));
  const beside = Math.min(width - TOOL_COLUMN, height);
  const size = Math.floor(Math.max(under, beside));
  const stacked = under >= beside;
  const aiming = useAiming({ discipline, size, span }, loupe, onPlot);

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View
        className={`absolute inset-0 items-center gap-1 ${stacked ? "justify-around" : `justify-between ${toolsOnTheRight ? "flex-row-reverse" : "flex-row"}`}`}
      >
        {tools && (
          <View className={`gap-1 self-stretch ${stacked ? "h-12 flex-row" : "max-w-28 flex-1"}`}>
            {tools}
          </View>
        )}
        {size > 0 && (
          <GestureDetector gesture={aiming}>
            <View collapsable={false} testID="face">
              <ShotGroup {...group} size={size} />
            </View>
          </GestureDetector>
        )}
      </View>
      <Loupe ref={loupe} discipline={discipline} decimal={decimal} />
    </View>
  );
};
