import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components";
import { useMoment, useServices, useWorkspace } from "../../../hooks";
import { SimulatorClock } from "./SimulatorClock";

type Props = { since: number | undefined };

const MINUTE_MS = 60_000;
/** Timers stop in the background, so the time is looked up often, and drawn when it has changed. */
const LOOK_MS = 5000;

const Elapsed = ({ since }: { since: number }): ReactElement => {
  const { t } = useTranslation();
  const { now } = useServices().platform;
  const [minutes, setMinutes] = useState(() => Math.floor((now() - since) / MINUTE_MS));
  useEffect(() => {
    const timer = setInterval(() => setMinutes(Math.floor((now() - since) / MINUTE_MS)), LOOK_MS);
    return () => clearInterval(timer);
  }, [now, since]);
  return (
    <AppText testID="minutes" size="small" tone="muted" upper maxFontSizeMultiplier={1}>
      {t("entry.minutes", { minutes: Math.max(0, minutes) })}
    </AppText>
  );
};

/** The minutes since counting began, or the clock of the programme that this session logs. */
export const Minutes = ({ since }: Props): ReactElement | null => {
  const moment = useMoment();
  const ours = moment?.sessionId === useWorkspace().logbook.running()?.session.id;
  if (moment && ours && moment.state !== "finished") return <SimulatorClock moment={moment} />;
  return since === undefined ? null : <Elapsed key={since} since={since} />;
};
