import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, ConfirmButton, Fact, FormScreen, TextField } from "../../../components";
import {
  latestError,
  useAction,
  useField,
  useLostReply,
  useRecordId,
  useServerForm,
  useWorkspace,
} from "../../../hooks";
import { useReview } from "../hooks/useReview";
import type { ScreenProps } from "../../../types/routes";
import { calls } from "../../../validation/contract";
import type { Verdict } from "../../../validation/records/verdict";

const formSchema = calls.saveVerdict.body.pick({ text: true });

/** Writes this coach's verdict on a session, rewords it or withdraws it. */
export const VerdictEditor = ({
  navigation,
  route,
}: ScreenProps<"VerdictEditor">): ReactElement => {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const { api, userId } = useWorkspace();
  const { data: review, own, amend } = useReview(sessionId);
  const freshId = useRecordId();
  const closeWith = (...mine: Verdict[]): void => {
    amend(({ verdicts, ...rest }) => ({
      ...rest,
      verdicts: [...verdicts.filter(({ coachId }) => coachId !== userId), ...mine],
    }));
    navigation.goBack();
  };
  const { control, submission } = useServerForm({
    schema: formSchema,
    values: { text: own?.text ?? "" },
    record: { stored: own, describe: ({ text }) => text },
    send: ({ text }, { seen }) =>
      api.saveVerdict({ body: { id: own?.id ?? freshId, sessionId, text, seen } }),
    onSaved: (saved) => closeWith(saved),
  });
  const withdrawal = useAction(api.withdrawVerdict, () => closeWith());
  const withdrawn = own === null && withdrawal.unanswered.length > 0;
  useLostReply(withdrawal, withdrawn, navigation.goBack);
  const withdraw = own && (
    <ConfirmButton
      label={t("coaching.withdraw")}
      question={t("coaching.withdrawQuestion")}
      busy={withdrawal.busy}
      onPress={() => withdrawal.run({ params: { id: own.id }, body: { seen: [own] } })}
      className="flex-1"
    />
  );

  return (
    <FormScreen
      title={t("coaching.verdict")}
      {...submission}
      beside={withdraw}
      error={latestError(submission, withdrawal)}
      unsaved={submission.unsaved && !withdrawal.busy && !withdrawn}
    >
      {review && <Fact label={t("role.athlete")} value={review.athleteName} />}
      <TextField label={t("coaching.text")} {...useField(control, "text")} multiline />
      <AppText>{t("coaching.shownTo")}</AppText>
    </FormScreen>
  );
};
