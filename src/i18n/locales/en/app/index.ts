import account from "./account.json";
import club from "./club.json";
import common from "./common.json";
import entry from "./entry.json";
import guide from "./guide.json";
import history from "./history.json";
import invalid from "./invalid.json";
import practice from "./practice.json";
import progress from "./progress.json";
import range from "./range.json";
import refusals from "./refusals.json";
import scan from "./scan.json";
import session from "./session.json";
import settings from "./settings.json";
import sync from "./sync.json";
import voice from "./voice.json";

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
