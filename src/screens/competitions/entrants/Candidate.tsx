import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CheckRow, Notice } from "../../../components";
import { useAction, useWorkspace } from "../../../hooks";

type Props = { competitionId: string; userId: string; name: string; registered: boolean };

/** Each row has an action of its own, so that a quick run of taps loses none. */
export const Candidate = ({ competitionId, userId, name, registered }: Props): ReactElement => {
  const { t } = useTranslation();
  const { run, busy, error } = useAction(useWorkspace().api.registerEntrant);
  return (
    <>
      <CheckRow
        label={name}
        checked={registered}
        mark={t("competitions.registered")}
        busy={busy}
        onPress={() =>
          run({ params: { id: competitionId, userId }, body: { registered: !registered } })
        }
      />
      <Notice message={error} />
    </>
  );
};
