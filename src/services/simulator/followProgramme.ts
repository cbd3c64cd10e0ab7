import type { Logbook } from "../logbook/logbook";
import type { Simulator } from "./simulator";

/**
 * Puts the running session on sighters until the match is called, and on counted shots from then.
 * It acts once for each session and stage, so the shooter can still overrule it.
 */
export const followProgramme = (simulator: Simulator, logbook: Logbook): (() => void) => {
  // A programme opens with sighting, so a session that outlived a kill has been through that.
  let followed: string | undefined = `${logbook.running()?.session.id} sighting`;
  const follow = (): void => {
    const moment = simulator.moment();
    if (!moment) return void (followed = undefined);
    const running = logbook.running();
    if (!running || running.backdated || running.stage === "debrief") return;
    if (moment.state === "finished" && running.session.startedAt > moment.endsAt) return;
    const wanted = `${running.session.id} ${moment.stage}`;
    if (wanted === followed) return;
    followed = wanted;
    // A match that has begun refuses sighters, and stays as it is.
    if (running.stage !== moment.stage) logbook.setStage(moment.stage);
  };
  follow();
  const stops = [simulator.subscribe(follow), logbook.subscribe(follow)];
  return () => stops.forEach((stop) => stop());
};
