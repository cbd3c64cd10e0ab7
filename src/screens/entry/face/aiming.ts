import type { RefObject } from "react";
import type { ComposedGesture, GestureTouchEvent } from "react-native-gesture-handler";
import { BETWEEN_SHOTS_MS, type BigLibraries, tapCounts } from "../../../components";
import type { Point } from "../../../rules/shots/bearing";
import { type Aim, aimAt, steered } from "../../../rules/shots/plot";
import { tenthsAt } from "../../../rules/shots/scoring";
import { buzz } from "../../../services/device/buzz";
import type { Discipline } from "../../../validation/basics";
import type { Position } from "../../../validation/records/session";
import type { LoupeHandle } from "./Loupe";

export type Face = { discipline: Discipline; size: number; span: number };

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
  let aim: Aim | undefined;
  let holding: ReturnType<typeof setTimeout> | undefined;

  const begin = ({ x, y }: Point): void => {
    aim = aimAt({ x, y }, size, span);
    holding = setTimeout(() => loupe.current?.show(aim?.position), HOLD_MS);
  };
  const move = ({ x, y }: Point): void => {
    if (!aim) return;
    const before = aim.position;
    aim = steered(discipline, aim, { x, y }, performance.now());
    if (aim.position === before) return;
    if (tenthsAt(discipline, aim.position) !== tenthsAt(discipline, before)) buzz("tick");
    loupe.current?.show(aim.position);
  };
  const end = (_: unknown, lifted: boolean): void => {
    const position = aim?.position;
    aim = undefined;
    if (lifted && position && tapCounts("face", BETWEEN_SHOTS_MS)) onPlot(position);
  };
  // A pinch or a palm is no shot.
  const countFingers = ({ allTouches }: GestureTouchEvent): void => {
    if (allTouches.length > 1) aim = undefined;
  };
  const putLoupeAway = (): void => {
    clearTimeout(holding);
    loupe.current?.show(undefined);
  };

  return { begin, move, end, countFingers, putLoupeAway };
};

/** A tap, a hold or a geared drag on the face. Lifting the finger commits what the loupe shows. */
export const aiming = (
  { Gesture }: BigLibraries,
  face: Face,
  loupe: RefObject<LoupeHandle | null>,
  onPlot: (position: Position) => void,
): ComposedGesture => {
  const touch = followTouch(face, loupe, onPlot);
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
};
