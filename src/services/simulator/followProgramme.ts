import type { Logbook } from "../logbook/logbook";
import type { Simulator } from "./simulator";

/**
 * Puts the programme's own session on sighters until the match is called, and on counted shots from
 * then. It acts once for each stage, so the shooter can still overrule it. When that session is
 * finished or discarded, the programme ends.
 */
export const followProgramme = (simulator: Simulator, logbook: Logbook): (() => void) => {
  // A programme opens with sighting, so a session that outlived a kill has been through that.
  let followed = `${simulator.moment()?.sessionId} sighting`;
  const follow = (): void => {
    const moment = simulator.moment();
    if (!moment?.sessionId) return;
    const running = logbook.running();
    if (running?.session.id !== moment.sessionId) return simulator.stop();
    const wanted = `${moment.sessionId} ${moment.stage}`;
    if (wanted === followed || running.stage === "debrief") return;
    followed = wanted;
    logbook.setStage(moment.stage);
  };
  follow();
  const stops = [simulator.subscribe(follow), logbook.subscribe(follow)];
  return () => stops.forEach((stop) => stop());
};
