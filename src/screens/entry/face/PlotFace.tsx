import {
  type ComponentProps,
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  useContext,
  useRef,
  useState,
} from "react";
import { View } from "react-native";
import { ShotGroup } from "../../../components";
import type { Scoring } from "../../../rules/shots/scoring";
import type { Position } from "../../../validation/records/session";
import { AimArea } from "./AimArea";
import { Loupe, type LoupeHandle } from "./Loupe";

type Hits = Omit<ComponentProps<typeof ShotGroup>, keyof Scoring | "size" | "span">;

/** While these keep their identity, a shot draws only the hits again. */
type FrameProps = Scoring & {
  span: number;
  onPlot(position: Position): void;
  /** Buttons that go above the face or beside it, whichever leaves it larger. */
  tools?: ReactNode;
  toolsOnTheRight?: boolean;
};

/** A row and a column of tools, each with its gap. */
const TOOL_ROW = 52;
const TOOL_COLUMN = 72;

const HitsContext = createContext<Hits>({ shots: [], summary: "" });

const Picture = (face: Omit<ComponentProps<typeof ShotGroup>, keyof Hits>): ReactElement => (
  <ShotGroup {...face} {...useContext(HitsContext)} />
);

const Frame = memo(
  ({ discipline, decimal, span, onPlot, tools, toolsOnTheRight }: FrameProps): ReactElement => {
    const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
    const loupe = useRef<LoupeHandle>(null);
    const under = Math.min(width, height - (tools ? TOOL_ROW : 0));
    const beside = Math.min(width - TOOL_COLUMN, height);
    const size = Math.floor(Math.max(under, beside));
    const stacked = under >= beside;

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
            <AimArea discipline={discipline} size={size} span={span} loupe={loupe} onPlot={onPlot}>
              <Picture discipline={discipline} decimal={decimal} span={span} size={size} />
            </AimArea>
          )}
        </View>
        <Loupe ref={loupe} discipline={discipline} decimal={decimal} />
      </View>
    );
  },
);

/** The face to plot on, as large as its room allows. The loupe takes the 180 pt above that room. */
export const PlotFace = ({
  shots,
  dimmed,
  marked,
  centredOn,
  summary,
  ...frame
}: FrameProps & Hits): ReactElement => (
  <HitsContext value={{ shots, dimmed, marked, centredOn, summary }}>
    <Frame {...frame} />
  </HitsContext>
);
