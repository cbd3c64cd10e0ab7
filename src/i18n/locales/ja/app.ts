import account from "./app/account.json";
import club from "./app/club.json";
import common from "./app/common.json";
import entry from "./app/entry.json";
import guide from "./app/guide.json";
import history from "./app/history.json";
import invalid from "./app/invalid.json";
import practice from "./app/practice.json";
import progress from "./app/progress.json";
import range from "./app/range.json";
import refusals from "./app/refusals.json";
import scan from "./app/scan.json";
import session from "./app/session.json";
import settings from "./app/settings.json";
import sync from "./app/sync.json";
import voice from "./app/voice.json";

export default {
  ...account,
  ...club,
  ...common,
  ...entry,
  ...guide,
  ...history,
  ...invalid,
  ...practice,
  ...progress,
  ...range,
  ...refusals,
  ...scan,
  ...session,
  ...settings,
  ...sync,
  ...voice,
};
