import { type RefObject, useMemo } from "react";
import {
  type ComposedGesture,
  Gesture,
  type GestureTouchEvent,
} from "react-native-gesture-handler";
import { BETWEEN_SHOTS_MS, tapCounts } from "../../../../components";
import {
  type Aim,
  aimAtLift,
  dragged,
  type Point,
  positionUnder,
} from "../../../../rules/shots/plot";
import { tenthsAt } from "../../../../rules/shots/scoring";
import { buzz } from "../../../../services/device/buzz";
import type { Discipline } from "../../../../validation/basics";
import type { Position } from "../../../../validation/records/session";
import type { LoupeHandle } from "./Loupe";

type Face = { discipline: Discipline; size: number; span: number };

const HOLD_MS = 180;
const DRAG_POINTS = 3;
const LONGEST_HOLD_MS = 600_000;

type Touch = {
  begin(point: Point): void;
  move(point: Point): void;
  end(event: unknown, lifted: boolean): void;
  countFingers(event: GestureTouchEvent): void;
  putLoupeAway(): void;
};

// Kept apart from the gesture: Babel turns functions that a gesture names into worklets, and each
// worklet would get its own copy of these variables.
const followTouch = (
  { discipline, size, span }: Face,
  loupe: RefObject<LoupeHandle | null>,
  onPlot: (position: Position) => void,
): Touch => {
  let origin: Point = { x: 0, y: 0 };
  let trail: Aim[] = [];
  let holding: ReturnType<typeof setTimeout> | undefined;

  const begin = ({ x, y }: Point): void => {
    const position = positionUnder({ x, y }, size, span);
    origin = { x, y };
    trail = [{ at: performance.now(), position }];
    holding = setTimeout(() => loupe.current?.show(trail.at(-1)?.position), HOLD_MS);
  };
  const move = ({ x, y }: Point): void => {
    const [first, last] = [trail[0], trail.at(-1)];
    if (!first || !last) return;
    const position = dragged(discipline, first.position, { x: x - origin.x, y: y - origin.y });
    trail.push({ at: performance.now(), position });
    if (tenthsAt(discipline, position) !== tenthsAt(discipline, last.position)) buzz("tick");
    loupe.current?.show(position);
  };
  const end = (_: unknown, lifted: boolean): void => {
    const position = aimAtLift(trail, performance.now());
    trail = [];
    if (lifted && position && tapCounts("face", BETWEEN_SHOTS_MS)) onPlot(position);
  };
  // A pinch or a palm is no shot.
  const countFingers = ({ allTouches }: GestureTouchEvent): void => {
    if (allTouches.length > 1) trail = [];
  };
  const putLoupeAway = (): void => {
    clearTimeout(holding);
    loupe.current?.show(undefined);
  };

  return { begin, move, end, countFingers, putLoupeAway };
};

/** A tap, a hold or a geared drag on the face. Only lifting the finger commits. */
export const useAiming = (
  { discipline, size, span }: Face,
  loupe: RefObject<LoupeHandle | null>,
  onPlot: (position: Position) => void,
): ComposedGesture =>
  useMemo(() => {
    const touch = followTouch({ discipline, size, span }, loupe, onPlot);
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(DRAG_POINTS)
        .maxPointers(1)
        .onBegin(touch.begin)
        .onUpdate(touch.move)
        .onEnd(touch.end)
        .onFinalize(touch.putLoupeAway),
      Gesture.Tap()
        .runOnJS(true)
        .maxDuration(LONGEST_HOLD_MS)
        .onTouchesDown(touch.countFingers)
        .onTouchesUp(touch.countFingers)
        .onEnd(touch.end),
    );
  }, [discipline, loupe, onPlot, size, span]);
