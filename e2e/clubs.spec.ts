import hindi from "../src/i18n/locales/hi/server.json";
import japanese from "../src/i18n/locales/ja/server.json";
import russian from "../src/i18n/locales/ru/server.json";
import { buildHistory } from "../testing/builders/sessionBuilders";
import { confirm, foundClub } from "./support/clubSteps";
import {
  addUser,
  button,
  choose,
  field,
  finishSession,
  keyShots,
  openTab,
  shown,
  signIn,
  snap,
  startSession,
  tap,
} from "./support/steps";
import { expect, signedInTest, test } from "./support/test";

const NAME = "<b>O'Neil</b>";

signedInTest("acceptance 7", async ({ page, backend, newPhone }) => {
  await openTab(page, "Stats");
  await expect(page.getByRole("heading", { name: "Upgrade to unlock" })).toBeVisible();

  const { owner, code } = await foundClub(backend);
  const ownersPhone = await newPhone();
  await signIn(ownersPhone, backend, owner.email);
  await openTab(ownersPhone, "Club");
  await tap(ownersPhone, "Plan: No plan");
  await expect(button(ownersPhone, "Billing page")).toBeVisible();
  await snap(ownersPhone, "plan");
  await confirm(ownersPhone, "Start 14-day trial");
  await expect(shown(ownersPhone, "Status: Trial")).toBeVisible();

  await openTab(page, "Book");
  await snap(page, "book-no-club");
  await tap(page, "Go to Club");
  await field(page, "Invite code").fill(code.toLowerCase());
  await snap(page, "club-join");
  await tap(page, "Join");
  await expect(button(page, "Plan: Trial")).toBeVisible();
  await openTab(page, "Stats");
  await expect(page.getByRole("tab", { name: "Trend" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Upgrade to unlock" })).toBeHidden();
});

test("acceptance 10", async ({ page, backend, newPhone }) => {
  const { owner, athletes } = await foundClub(backend, [NAME, "Coach"]);
  const [athlete, coach] = athletes;
  await owner.api.setMemberRole({ params: coach, body: { role: "coach" } });
  for (const record of buildHistory(8, athlete.id))
    await athlete.api.putSession({ params: record, body: { editedAt: Date.now(), record } });
  await signIn(page, backend, athlete.email);
  await startSession(page, "10");
  await keyShots(page, Array(10).fill("9.4"));
  await finishSession(page);
  await tap(page, "Back");
  await expect
    .poll(async () => (await athlete.api.listSessions({ query: {} })).items)
    .toHaveLength(9);

  const coachsPhone = await newPhone();
  await signIn(coachsPhone, backend, coach.email);
  await openTab(coachsPhone, "Today");
  await expect(shown(coachsPhone, /^Rifle: down .* earlier sessions\.$/)).toBeVisible();
  await snap(coachsPhone, "today");
  await tap(coachsPhone, new RegExp(`^${NAME}`));
  await expect(coachsPhone.getByRole("heading", { name: NAME })).toBeVisible();
  await snap(coachsPhone, "athlete");
  await tap(coachsPhone, /^Rifle training, 94\.0/);
  await tap(coachsPhone, "Write verdict");
  await field(coachsPhone, "Your verdict").fill("Follow through <i>longer</i>.");
  await snap(coachsPhone, "verdict-editor");
  await tap(coachsPhone, "Save");
  await expect(button(coachsPhone, "Edit verdict")).toBeVisible();
  await snap(coachsPhone, "athlete-session");

  await openTab(page, "History");
  await button(page, /^Rifle training, 94\.0.*Coach verdict/).waitFor();
  await page.context().setOffline(true);
  await tap(page, /^Rifle training, 94\.0.*Coach verdict/);
  await expect(shown(page, "Follow through <i>longer</i>.")).toBeVisible();
});

test("a founder creates a club, promotes a member and reads the scoreboard", async ({
  page,
  user,
  backend,
}) => {
  await openTab(page, "Club");
  await tap(page, "Create club");
  await field(page, "Name").fill(NAME);
  await field(page, "Lanes").fill("12");
  await page.context().setOffline(true);
  await tap(page, "Save");
  await expect(shown(page, "Needs connection")).toBeVisible();
  await snap(page, "club-form");
  await page.context().setOffline(false);
  await tap(page, "Save");
  await expect(shown(page, "Invite code: ")).toBeVisible();
  await expect(shown(page, NAME)).toBeVisible();
  await snap(page, "club");

  const member = await addUser(backend, {
    name: "A member with a very long name that has to wrap",
  });
  await member.api.joinClub({ body: { code: (await user.api.getClub()).inviteCode! } });
  for (const record of buildHistory(12, member.id))
    await member.api.putSession({ params: record, body: { editedAt: Date.now(), record } });
  await tap(page, "Members");
  await tap(page, /^A member.*Athlete/);
  await choose(page, "Coach");
  await snap(page, "member");
  await tap(page, "Save");
  await expect(button(page, /^A member.*Coach/)).toBeVisible();
  await snap(page, "members");
  await tap(page, "Back");
  await tap(page, "Scoreboard");
  await expect(shown(page, /^1\. A member/)).toBeVisible();
  await snap(page, "club-scoreboard");
  await tap(page, "Back");
  await confirm(page, "Leave club");
  await expect(shown(page, /^A club needs an admin/)).toBeInViewport();
  await snap(page, "club-last-admin");
});

/** The billing page asks on a page of its own. */
const changePlan = async (page, name) => {
  await tap(page, name);
  await page.waitForURL(/\?ask=/);
  await snap(page, "billing-question");
  await tap(page, name);
  await page.waitForURL(/\/billing$/);
};

/** How many of a new page's buttons a tap would reach, so long after the page appeared. */
const reachableAfter = (page, ms: number) =>
  page.evaluate((ms) => {
    const { body } = document;
    // Putting the page back starts its styles afresh.
    document.documentElement.append(body);
    for (const animation of document.getAnimations()) animation.currentTime = ms;
    return [...body.querySelectorAll("button")].filter((control) => {
      const { x, y } = control.getBoundingClientRect();
      return document.elementFromPoint(x + 4, y + 4) === control;
    }).length;
  }, ms);

test("an owner subscribes and cancels on the billing page", async ({ page, backend }) => {
  const { owner } = await foundClub(backend, [], { name: NAME });
  await page.goto(`${backend.url}/billing`);
  await field(page, "Email").fill(owner.email);
  await snap(page, "billing-email");
  await tap(page, "Send code");
  const code = await backend.takeCode(owner.email);
  await field(page, "Code").waitFor();
  await page.reload();
  await field(page, "Code").fill("1");
  await tap(page, "Sign in");
  await expect(page.getByRole("alert")).toHaveText("That code is wrong or has expired.");
  await snap(page, "billing-code");
  await field(page, "Code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await tap(page, "Sign in");
  await expect(page.getByRole("heading", { name: NAME })).toBeVisible();
  expect(await page.evaluate(() => document.cookie)).toBe("");
  expect(await page.evaluate(async () => (await document.fonts.load("20px VT323")).length)).toBe(1);

  expect([await reachableAfter(page, 250), await reachableAfter(page, 500)]).toEqual([0, 3]);
  await changePlan(page, "Subscribe");
  await changePlan(page, "Cancel subscription");
  await changePlan(page, "Subscribe");
  await expect(shown(page, "The plan is active.")).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveText([/Open: €29\.00/]);
  await snap(page, "billing-plan");
  await tap(page, "Sign out");
  await expect(field(page, "Email")).toBeVisible();
});

test("the billing page speaks the browser's language, and then the owner's", async ({
  backend,
  newPhone,
}) => {
  const { owner } = await foundClub(backend);
  const page = await newPhone({ locale: "ru-RU" });
  await page.goto(`${backend.url}/billing`);
  await expect(page.locator("html")).toHaveAttribute("lang", "ru");
  await field(page, russian.billing.email).fill(owner.email);
  await snap(page, "billing-ru");
  await tap(page, russian.billing.sendCode);
  await field(page, russian.billing.code).fill(await backend.takeCode(owner.email));
  await tap(page, russian.billing.signIn);
  await changePlan(page, "Subscribe");
  await button(page, "Cancel subscription").waitFor();

  for (const [language, { billing }] of [
    ["ru", russian],
    ["ja", japanese],
    ["hi", hindi],
  ] as const) {
    await owner.api.saveProfile({ body: { ...(await owner.api.getProfile()), language } });
    await page.reload();
    await expect(page.locator("html")).toHaveAttribute("lang", language);
    await expect(button(page, billing.cancel)).toBeVisible();
    await snap(page, `billing-plan-${language}`);
  }
});
