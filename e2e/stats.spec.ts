import { buildSession, scatter, seededRandom } from "../testing/builders/sessionBuilders";
import { realSession } from "./support/checkData";
import { unlockStats } from "./support/purchase";
import { button, choose, field, openTab, shown, snap, tap } from "./support/steps";
import { storeSessions } from "./support/storeSessions";
import { expect, test } from "./support/test";

const DAY = 86_400_000;

const REAL_SESSIONS = [
  "rifle-616.4",
  ...[551, 562, 564, 566, 568, 570].map((total) => `pistol-${total}`),
  "rifle-beginner",
];

// Worked out from the file in Python, with exact fractions and none of the app's code.
const REAL_FIGURES = {
  "Rifle, decimal": {
    Trend: ["Latest: 6.15", "Average: 9.45", "Best: 10.27", "Sessions: 2"],
    Fatigue: [
      "Last series minus first: +0.21 per shot",
      "First series: 10.23",
      "Last series: 10.44",
      "Sessions of 60 shots: 1",
    ],
    Consistency: ["Latest: 2.03", "Average: 1.20"],
    "Series profile": ["102.3", "103.4", "102.9", "101.0", "102.4", "104.4"].map(
      (total, index) => `Series ${index + 1}: ${total}`,
    ),
    Skills: ["Accuracy: 70", "Consistency: 40", "Endurance: 100", "Start: 100", "Recovery: 73"],
  },
  "Pistol, whole rings": {
    Trend: ["Latest: 9.50", "Average: 9.39", "Best: 9.50", "Sessions: 6"],
    Fatigue: [
      "Last series minus first: -0.18 per shot",
      "First series: 9.42",
      "Last series: 9.23",
      "Sessions of 60 shots: 6",
    ],
    Consistency: ["Latest: 0.62", "Average: 0.69"],
    "Series profile": ["94.2", "94.3", "93.2", "95.0", "94.5", "92.3"].map(
      (total, index) => `Series ${index + 1}: ${total}`,
    ),
    Skills: ["Accuracy: 85", "Consistency: 66", "Endurance: 63", "Start: 16", "Recovery: 100"],
  },
};

test("the figures for real sessions equal those worked out independently", async ({
  page,
  user,
  context,
}) => {
  test.skip(!process.env.CHECK_DATA, "needs CHECK_DATA");
  const sessions = REAL_SESSIONS.map((name, index) => {
    const rifle = name.startsWith("rifle");
    return buildSession(
      realSession(name).map(({ score }) => Number(score)),
      {
        discipline: rifle ? "rifle" : "pistol",
        decimal: rifle,
        startedAt: Date.now() - (10 - index) * 3 * DAY,
      },
    );
  });
  await storeSessions(page, user.id, sessions);
  await unlockStats(page);
  await context.setOffline(true);
  for (const [scoring, tabs] of Object.entries(REAL_FIGURES)) {
    await choose(page, scoring);
    for (const [tab, lines] of Object.entries(tabs)) {
      await openTab(page, tab);
      for (const line of lines) await expect(page.getByText(line, { exact: true })).toBeVisible();
      if (scoring.startsWith("Pistol"))
        await snap(page, `stats-${tab.split(" ")[0].toLowerCase()}`);
    }
  }
});

test("the axes can be read with 1, 2, 200 and 2,000 sessions", async ({ page, user }) => {
  await unlockStats(page);
  const random = seededRandom(5);
  let stored = 0;
  for (const count of [1, 2, 200, 2000]) {
    const more = Array.from({ length: count - stored }, () => {
      const startedAt = Date.now() - ++stored * DAY;
      return buildSession(scatter(random, 20, 1.5 + stored / 1000), { startedAt });
    });
    await storeSessions(page, user.id, more);
    await openTab(page, "Stats");
    for (const tab of ["Trend", "Fatigue", "Consistency", "Series profile"]) {
      await openTab(page, tab);
      const graph = page.getByTestId("graph");
      await graph.locator("text").first().waitFor();
      const frame = (await graph.boundingBox())!;
      const labels = await graph.locator("text").evaluateAll((texts) =>
        texts.map((text) => ({
          ...text.getBoundingClientRect().toJSON(),
          text: text.textContent,
        })),
      );
      expect(labels.length).toBeGreaterThanOrEqual(4);
      expect(new Set(labels.map(({ text }) => text)).size).toBe(labels.length);
      const unreadable = labels.filter(
        (a) =>
          a.left < frame.x ||
          a.right > frame.x + frame.width ||
          a.bottom > frame.y + frame.height ||
          labels.some(
            (b) =>
              a !== b &&
              a.left < b.right &&
              b.left < a.right &&
              a.top < b.bottom &&
              b.top < a.bottom,
          ),
      );
      expect(unreadable, `${tab} with ${count}`).toEqual([]);
      if (tab === "Trend" || count === 200) await snap(page, `stats-${tab}-${count}`);
    }
  }
});

test("a free user sets a goal, meets it, and buys the tier to see the badge", async ({
  page,
  user,
}) => {
  await tap(page, "Goals");
  await snap(page, "goals-empty");
  await tap(page, "New goal");
  await field(page, "Target, at least").fill("6205");
  await tap(page, "Save");
  await expect(shown(page, "No session can reach this")).toBeVisible();
  await snap(page, "goal-form");
  await field(page, "Target, at least").fill("620,5");
  await tap(page, "Save");
  await expect(button(page, /^620\.5 in 60 shots, Open/)).toBeVisible();
  await tap(page, "New goal");
  await choose(page, "Shots below 7");
  await choose(page, "Pistol, whole rings");
  await field(page, "Target, at most").fill("0");
  await tap(page, "Save");
  await expect(button(page, /^Shots below 7: at most 0, Open, Pistol, whole rings/)).toBeVisible();

  await storeSessions(page, user.id, [
    buildSession(Array(60).fill(10.4), { startedAt: Date.now() }),
  ]);
  await tap(page, "Goals");
  await expect(button(page, /^620\.5 in 60 shots, Achieved.*624\.0/)).toBeVisible();
  await snap(page, "goals");
  await tap(page, /^620\.5 in 60 shots/);
  await snap(page, "goal-edit");
  await tap(page, "Back");
  await tap(page, "Back");

  await openTab(page, "Stats");
  await expect(page.getByRole("heading", { name: "Upgrade to unlock" })).toBeVisible();
  await snap(page, "upgrade");
  await tap(page, "See offers");
  await button(page, "Test purchase: one month").waitFor();
  await snap(page, "subscription-free");
  await tap(page, "Test purchase: one month");
  await expect(shown(page, "Status: Paid")).toBeVisible();
  await snap(page, "subscription-paid");
  expect((await user.api.getProfile()).premiumUntil).toBeGreaterThan(Date.now() + 30 * DAY);
  await tap(page, "Back");
  await openTab(page, "Skills");
  await expect(shown(page, "Recovery: No data yet")).toBeVisible();
  await snap(page, "stats-skills-blank");
  await openTab(page, "Goals");
  await snap(page, "stats-goals");
  await tap(page, "Achievements");
  await expect(shown(page, /^A goal met: \d/)).toBeVisible();
  await snap(page, "achievements");
});
