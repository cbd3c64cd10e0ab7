import { type ReactElement, useSyncExternalStore } from "react";
import { type GestureResponderEvent, View, type ViewProps } from "react-native";
import { AppText, tapCounts } from "../../../components";
import type { Point } from "../../../rules/shots/bearing";
import type { Key } from "../../../rules/shots/keypad";
import type { Fingers } from "../../../services/keypad/fingers";
import type { KeypadState } from "../hooks/useKeypad";
import { keyTouches } from "./keyTouches";

/** What the keys of one keypad share. */
export type Pad = Pick<KeypadState, "press" | "aim"> & {
  fingers: Fingers;
  /** Makes quick taps on the keys all count. */
  group: string;
  keyAt(point: Point): Key | undefined;
};

type Props = {
  value: Key;
  label: string;
  caption: string;
  points: number;
  sighting: boolean;
  pad: Pad;
  /** A press without a touch. */
  onPress(): void;
};

type InverseProps = Pick<Props, "value" | "caption" | "points"> & {
  fingers: Fingers;
  fill: string;
};

const LOOKS = {
  counting: { outline: "border-phosphor", fill: "bg-phosphor", tone: "normal" },
  sighting: { outline: "border-caution", fill: "bg-caution", tone: "caution" },
} as const;

/** Lies over a pressed key. Taking it away costs the shot's frame less than drawing the key again. */
const Inverse = ({ fingers, value, fill, caption, points }: InverseProps): ReactElement | null =>
  useSyncExternalStore(fingers.subscribe, () => fingers.isDown(value)) ? (
    <View
      aria-hidden
      className={`pointer-events-none absolute inset-0 items-center justify-center ${fill}`}
    >
      <AppText points={points} tone="inverse">
        {caption}
      </AppText>
    </View>
  ) : null;

/** A mouse's click follows its release. */
let justLifted = false;

const touchesOn = (value: Key, { fingers, group, keyAt, press, aim }: Pad): ViewProps =>
  keyTouches({
    land: (id, at, astray) => {
      const key = astray ? keyAt(at) : value;
      if (key) fingers.land(id, at, key);
    },
    slide: (id, to) => {
      const stroke = fingers.slide(id, to);
      if (stroke) aim(stroke.key, stroke.bearing);
    },
    lift: (id, at) => {
      justLifted = true;
      setTimeout(() => (justLifted = false));
      aim(value, undefined);
      for (const { key, bearing } of fingers.lift(id, at))
        if (tapCounts(group)) press(key, bearing);
    },
    cancel: (id) => {
      fingers.cancel(id);
      aim(value, undefined);
    },
  });

/** A key that holds the touch wherever it slides, and acts as the finger lifts. */
export const ScoreKey = ({
  value,
  label,
  caption,
  points,
  sighting,
  pad,
  onPress,
}: Props): ReactElement => {
  const look = LOOKS[sighting ? "sighting" : "counting"];
  // TalkBack, a browser's screen reader and a keyboard's Enter click without touching.
  const clicks = {
    onClick: ({ nativeEvent }: GestureResponderEvent): void => {
      if (!justLifted && !Object.hasOwn(nativeEvent, "pointerType")) onPress();
    },
  };

  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={label}
      {...touchesOn(value, pad)}
      {...clicks}
      className={`min-h-12 flex-1 cursor-pointer touch-none select-none items-center justify-center border-2 ${look.outline}`}
    >
      <AppText points={points} tone={look.tone}>
        {caption}
      </AppText>
      <Inverse
        fingers={pad.fingers}
        value={value}
        fill={look.fill}
        caption={caption}
        points={points}
      />
    </View>
  );
};
