import { type ShotSpec, shotInput } from "../builders/sessionBuilders";
import { prepareApp } from "./renderApp";

/** The app, reopened on a running session that has these shots. */
export const atTheLine = async (shots: ShotSpec[], plan = {}) => {
  const app = await prepareApp();
  const { logbook } = app.workspace;
  logbook.start({
    discipline: "rifle",
    type: "training",
    plannedShots: 10,
    decimal: true,
    hand: "right",
    ...plan,
  });
  if (shots.length > 0) logbook.add(shots.map(shotInput));
  await app.open();
  const scores = () =>
    app
      .stored()
      .logbook.running()
      ?.session.shots.map((shot) => shot.tenths / 10);
  return { ...app, scores };
};
