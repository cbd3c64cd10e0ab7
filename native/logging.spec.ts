import { expect, test } from "@playwright/test";
import { newDevice } from "./phone/device";
import { launch } from "./phone/launch";
import { userOf } from "./phone/user";

for (const os of ["android", "ios"] as const) {
  test(`${os}: shots by two thumbs, slide, plot and voice outlast two kills`, async () => {
    const device = newDevice(os);
    let user = userOf(await launch(device));
    await user.startSession();
    await user.overlap(os, ["10", "2"], 0);
    await user.key("9", "7");
    expect(user.find("total").text).toBe("19.9");
    await user.key("Undo", "Undo");
    await user.overlap(os, ["10", "4"], 1);
    await user.key("9");
    await user.tap("8", [40, 0]);
    expect(user.find("total").text).toBe("20.2");

    const app = await launch(device);
    user = userOf(app);
    await user.tap("Plot");
    expect(user.find(/9\.8.*3 o'clock/)).toBeDefined();
    await user.tap("face");
    expect(user.find("total").text).toBe("31.1");

    await user.tap("Voice");
    await user.tap(/^Microphone/);
    expect(app.speech.started).toMatchObject([{ requiresOnDeviceRecognition: true }]);
    await user.say("ten point three");
    expect(user.find("total").text).toBe("41.4");

    await user.tap("Finish");
    await user.tap("Finish session");
    expect(app.fabric.root.text).toContain("Not enough comparable sessions");

    user = userOf(await launch(device));
    await user.tap("History");
    expect(user.find(/^Rifle training/).text).toContain("41.4");
  });
}
