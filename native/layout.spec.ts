import { expect, test } from "@playwright/test";
import { newDevice, SIZES } from "./phone/device";
import type { Frame, NativeView } from "./phone/fabric";
import { launch, type Launched } from "./phone/launch";
import { nameOf, userOf } from "./phone/user";

const SMALLEST_CONTROL = 48;
/** Yoga rounds to half a point. */
const SLACK = 0.6;

const isControl = ({ props }: NativeView) =>
  props.testID === "face" ||
  /^(button|tab|switch|radio|checkbox)$/.test(props.role ?? props.accessibilityRole);

const overlap = (a: Frame, b: Frame) => ({
  width: Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x),
  height: Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y),
});

/** Controls that are too small, leave the safe area or a view that clips them, or cover another. */
const faultsOf = ({ fabric, frameOf, device: { width, height, bars } }: Launched) => {
  const faults: string[] = [];
  const controls: NativeView[] = [];
  const visit = (view: NativeView, around: Frame[]) => {
    const frame = frameOf(view);
    if (!frame) return;
    const clipping = /hidden|scroll/.test(view.props.overflow) ? [...around, frame] : around;
    if (!isControl(view)) return view.shown.forEach((child) => visit(child, clipping));
    const fault = (what: string) =>
      faults.push(
        `${nameOf(view)} ${what}: ${frame.width}x${frame.height} at ${frame.x},${frame.y}`,
      );
    if (Math.min(frame.width, frame.height) < SMALLEST_CONTROL - SLACK) fault("is too small");
    const shares = around.map((outer) => overlap(frame, outer));
    if (
      shares.some((seen) => seen.width < frame.width - SLACK || seen.height < frame.height - SLACK)
    )
      fault("is clipped");
    for (const other of controls) {
      const shared = overlap(frame, frameOf(other));
      if (Math.min(shared.width, shared.height) > SLACK) fault(`covers ${nameOf(other)}`);
    }
    controls.push(view);
  };
  visit(fabric.root, [{ x: 0, y: bars.top, width, height: height - bars.top - bars.bottom }]);
  expect(controls.length).toBeGreaterThan(5);
  return faults;
};

for (const os of ["android", "ios"] as const) {
  for (const [name, size] of Object.entries(SIZES)) {
    test(`${os}: every control of Shot entry fits ${name}`, async () => {
      const app = await launch(newDevice(os, size));
      const user = userOf(app);
      const check = (state: string) => expect.soft(faultsOf(app), state).toEqual([]);
      const checkModes = async (state: string) => {
        for (const mode of ["Plot", "Voice", "Keypad"]) {
          await user.tap(mode);
          check(`${mode}, ${state}`);
        }
      };

      await user.startSession();
      await checkModes("empty");
      await user.key("10");
      check("a pending ring");
      await user.tap("4", [0, 40]);
      for (let shot = 1; shot < 58; shot++) await user.key("10", String(shot % 10));
      await user.tap("Plot");
      await user.tap("face");
      await checkModes("one to go");
      await user.tap("Voice");
      await user.tap(/^Microphone/);
      check("listening");
      await user.say("ninety-eight");
      check("asking");
      await user.say("nine point eight");
      check("full");
    });
  }
}
