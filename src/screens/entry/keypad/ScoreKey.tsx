import { type ReactElement, useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { AppText, tapCounts } from "../../../components";
import { bearingOfSlide } from "../../../rules/shots/bearing";
import { type Cell, createCell, useCell } from "../hooks/cell";

type Props = {
  label: string;
  caption: string;
  points: number;
  sighting: boolean;
  /** The keys of one keypad share it, so that quick taps on them all count. */
  group: string;
  onPress(bearing?: number): void;
  onSlide(bearing: number | undefined): void;
};

type InverseProps = Pick<Props, "caption" | "points"> & { down: Cell<boolean>; fill: string };

const LOOKS = {
  counting: { outline: "border-phosphor", fill: "bg-phosphor", tone: "normal" },
  sighting: { outline: "border-caution", fill: "bg-caution", tone: "caution" },
} as const;

/** Lies over a pressed key. Taking it away costs the shot's frame less than drawing the key again. */
const Inverse = ({ down, fill, caption, points }: InverseProps): ReactElement | null =>
  useCell(down) ? (
    <View
      aria-hidden
      className={`pointer-events-none absolute inset-0 items-center justify-center ${fill}`}
    >
      <AppText points={points} tone="inverse">
        {caption}
      </AppText>
    </View>
  ) : null;

const always = (): boolean => true;
const never = (): boolean => false;

/** A key that holds the touch wherever it slides, and acts as the finger lifts. */
export const ScoreKey = ({
  label,
  caption,
  points,
  sighting,
  group,
  onPress,
  onSlide,
}: Props): ReactElement => {
  const [down] = useState(() => createCell(false));
  const from = useRef({ x: 0, y: 0 });
  const justLifted = useRef(false);
  const look = LOOKS[sighting ? "sighting" : "counting"];

  const bearingAt = ({ nativeEvent }: GestureResponderEvent): number | undefined =>
    bearingOfSlide({
      x: nativeEvent.pageX - from.current.x,
      y: nativeEvent.pageY - from.current.y,
    });
  const grant = ({ nativeEvent }: GestureResponderEvent): void => {
    from.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    down.set(true);
  };
  const letGo = (): void => {
    down.set(false);
    onSlide(undefined);
  };
  const release = (event: GestureResponderEvent): void => {
    // A mouse's click follows its release.
    justLifted.current = true;
    setTimeout(() => (justLifted.current = false));
    letGo();
    if (tapCounts(group)) onPress(bearingAt(event));
  };
  // TalkBack, a browser's screen reader and a keyboard's Enter click without touching.
  const clicks = {
    onClick: ({ nativeEvent }: GestureResponderEvent): void => {
      if (!justLifted.current && !Object.hasOwn(nativeEvent, "pointerType")) onPress();
    },
  };

  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={label}
      onStartShouldSetResponder={always}
      onResponderTerminationRequest={never}
      onResponderGrant={grant}
      onResponderMove={(event) => onSlide(bearingAt(event))}
      onResponderRelease={release}
      onResponderTerminate={letGo}
      {...clicks}
      className={`min-h-12 flex-1 cursor-pointer touch-none select-none items-center justify-center border-2 ${look.outline}`}
    >
      <AppText points={points} tone={look.tone}>
        {caption}
      </AppText>
      <Inverse down={down} fill={look.fill} caption={caption} points={points} />
    </View>
  );
};
