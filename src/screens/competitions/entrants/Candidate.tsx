import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CheckRow, PinnedNotice } from "../../../components";
import { useAction, useLostReply, useWorkspace } from "../../../hooks";

type Props = {
  competitionId: string;
  userId: string;
  name: string;
  registered: boolean;
  onChanged(registered: boolean): void;
};

/** Each row has an action of its own, so that a quick run of taps loses none. */
export const Candidate = ({
  competitionId,
  userId,
  name,
  registered,
  onChanged,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const params = { id: competitionId, userId };
  const tick = useAction(
    (wanted: boolean) => api.registerEntrant({ params, body: { registered: wanted } }),
    (_, wanted) => onChanged(wanted),
  );
  useLostReply(tick, tick.unanswered.at(-1) === registered);
  return (
    <>
      <CheckRow
        label={name}
        checked={registered}
        mark={t("competitions.registered")}
        busy={tick.busy}
        onPress={() => tick.run(!registered)}
      />
      <PinnedNotice message={tick.error && `${name}: ${tick.error}`} />
    </>
  );
};
