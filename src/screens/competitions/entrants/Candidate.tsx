import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Notice, TapArea } from "../../../components";
import { useAction, useWorkspace } from "../../../hooks";

type Props = { competitionId: string; userId: string; name: string; registered: boolean };

/** Each row has an action of its own, so that a quick run of taps loses none. */
export const Candidate = ({ competitionId, userId, name, registered }: Props): ReactElement => {
  const { t } = useTranslation();
  const { run, busy, error } = useAction(useWorkspace().api.registerEntrant);
  const tone = registered ? "inverse" : "pressable";
  return (
    <>
      <TapArea
        role="checkbox"
        aria-label={name}
        aria-checked={registered}
        aria-busy={busy}
        onPress={() =>
          run({ params: { id: competitionId, userId }, body: { registered: !registered } })
        }
        className={`group min-h-12 flex-row items-center gap-2 border-2 border-phosphor px-3 active:bg-phosphor ${registered ? "bg-phosphor" : ""}`}
      >
        <AppText size="large" tone={tone} className="flex-1">
          {name}
        </AppText>
        {registered && (
          <AppText upper tone={tone}>
            {t("competitions.registered")}
          </AppText>
        )}
      </TapArea>
      <Notice message={error} />
    </>
  );
};
