import type { NativeView } from "./fabric";
import type { Launched } from "./launch";

type Name = string | RegExp;

const PAUSE_MS = 600;

export const nameOf = ({ props }: NativeView): string | undefined =>
  props.accessibilityLabel ?? props.testID;

/** What a shooter does with a launched app. Controls go by their screen-reader label or test id. */
export const userOf = ({ fabric, gestures, wait, now, frameOf, speech }: Launched) => {
  const find = (name: Name) => {
    const fits = (text = "") => (typeof name === "string" ? text === name : name.test(text));
    const view = fabric.root.all.findLast(
      ({ props }) => fits(props.accessibilityLabel) || fits(props.testID),
    );
    if (!view)
      throw new Error(
        `No ${name} among: ${fabric.root.all.flatMap((one) => nameOf(one) ?? []).join("; ")}`,
      );
    return view;
  };

  /** A touch in the middle of a control, which slides by `dx` and `dy` before it lifts. */
  const tap = async (name: Name, [dx, dy] = [0, 0]) => {
    const view = find(name);
    const { x, y, width, height } = frameOf(view);
    const centre = { x: width / 2, y: height / 2 };
    const send = async (event: string, moved: number) => {
      const [locationX, locationY] = [centre.x + moved * dx, centre.y + moved * dy];
      const touch = {
        identifier: 0,
        target: view.tag,
        timestamp: now(),
        locationX,
        locationY,
        pageX: x + locationX,
        pageY: y + locationY,
      };
      fabric.dispatch(view.fiber, event, {
        ...touch,
        changedTouches: [touch],
        touches: event === "topTouchEnd" ? [] : [touch],
      });
      await wait(30);
    };
    gestures.down(view.tag, centre);
    await send("topTouchStart", 0);
    if (dx || dy) await send("topTouchMove", 1);
    await send("topTouchEnd", 1);
    gestures.up(view.tag, centre);
    await wait(PAUSE_MS);
  };

  const type = async (name: Name, text: string) => {
    fabric.dispatch(find(name).fiber, "topChange", { text, eventCount: 1 });
    await wait(PAUSE_MS);
  };

  return {
    find,
    tap,
    key: async (...keys: string[]) => {
      for (const key of keys) await tap(key);
    },
    say: async (transcript: string) => {
      speech.emit("result", { isFinal: true, results: [{ transcript, confidence: 1 }] });
      await wait(PAUSE_MS);
    },
    /** From a fresh install to Shot entry. `choices` are the setup's own labels. */
    startSession: async (...choices: string[]) => {
      await tap("Log without an account");
      await type("Name", "Shooter");
      for (const name of ["Save", "New session", ...choices, "Start"]) await tap(name);
    },
  };
};
