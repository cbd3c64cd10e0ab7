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

  const touchOn = (view: NativeView, identifier = 0, [dx, dy] = [0, 0]) => {
    const { x, y, width, height } = frameOf(view);
    const [locationX, locationY] = [width / 2 + dx, height / 2 + dy];
    return { identifier, locationX, locationY, pageX: x + locationX, pageY: y + locationY };
  };
  type Finger = { to: NativeView; touch: ReturnType<typeof touchOn> };
  /** Reports what one finger has done, with all that are down afterwards. */
  const send = async (event: string, changed: Finger, down: Finger[]) => {
    const report = ({ to, touch }: Finger) => ({ ...touch, target: to.tag, timestamp: now() });
    fabric.dispatch(changed.to.fiber, event, {
      ...report(changed),
      changedTouches: [report(changed)],
      touches: down.map(report),
    });
    await wait(30);
  };

  /** A touch in the middle of a control, which slides by `slide` before it lifts. */
  const tap = async (name: Name, slide?: [dx: number, dy: number]) => {
    const to = find(name);
    const [landed, slid] = [touchOn(to), touchOn(to, 0, slide)].map((touch) => ({ to, touch }));
    const centre = { x: landed.touch.locationX, y: landed.touch.locationY };
    gestures.down(to.tag, centre);
    await send("topTouchStart", landed, [landed]);
    if (slide) await send("topTouchMove", slid, [slid]);
    await send("topTouchEnd", slid, []);
    gestures.up(to.tag, centre);
    await wait(PAUSE_MS);
  };

  /** The second key goes down before the first has lifted. Android reports both to the first's view. */
  const overlap = async (os: string, keys: [string, string], liftsFirst: 0 | 1) => {
    const views = keys.map(find);
    const thumbs = views.map((view, id) => ({
      to: os === "android" ? views[0] : view,
      touch: touchOn(view, id),
    }));
    await send("topTouchStart", thumbs[0], [thumbs[0]]);
    await send("topTouchStart", thumbs[1], thumbs);
    await send("topTouchEnd", thumbs[liftsFirst], [thumbs[1 - liftsFirst]]);
    await send("topTouchEnd", thumbs[1 - liftsFirst], []);
    await wait(PAUSE_MS);
  };

  const type = async (name: Name, text: string) => {
    fabric.dispatch(find(name).fiber, "topChange", { text, eventCount: 1 });
    await wait(PAUSE_MS);
  };

  return {
    find,
    tap,
    overlap,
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
