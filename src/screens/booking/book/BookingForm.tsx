import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  DateTimeField,
  FieldPair,
  FormSheet,
  Notice,
  SelectField,
} from "../../../components";
import {
  useClubWords,
  useField,
  useLaneOptions,
  useProfile,
  useRecordId,
  useRemoteList,
  useServerForm,
  useWorkspace,
} from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { MINUTE, wallTimeAt } from "../../../rules/range/clubTime";
import { ApiError } from "../../../services/api/failure";
import { deviceZone } from "../../../utils/deviceZone";
import { LIMITS } from "../../../validation/basics";
import { bookingInputSchema } from "../../../validation/contract/bookings";

type Props = { onClose(): void };

const LENGTHS = [30, 60, 90, 120, 180, 240];

const refusedDates = (error: Error | null): string[] => {
  const dates =
    error instanceof ApiError && error.failure.kind === "refused" && error.failure.details.dates;
  return Array.isArray(dates) ? dates : [];
};

export const BookingForm = ({ onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { api, now } = useWorkspace();
  const { zoneNote } = useClubWords();
  const zone = useProfile().club?.timezone ?? deviceZone();
  const [nextHour] = useState(() => wallTimeAt(zone, now() + 60 * MINUTE));
  const id = useRecordId();
  const guns = useRemoteList(["bookableGuns"], (api, offset) =>
    api.listBookableGuns({ query: { offset } }),
  );
  const { control, submission, failure } = useServerForm({
    schema: bookingInputSchema,
    values: {
      lane: 1,
      date: nextHour.date,
      time: `${nextHour.time.slice(0, 2)}:00`,
      minutes: 60,
      gunId: null,
      weeks: 1,
    },
    send: (booking) => api.bookLane({ body: { ...booking, id } }),
    onSaved: onClose,
  });
  const weeks = useField(control, "weeks");
  const dates = weeks.value !== 1 && refusedDates(failure).map(format.day).join(", ");
  const refusal = dates
    ? `${submission.error}\n${t("bookings.refusedDates", { dates })}`
    : undefined;

  return (
    <FormSheet
      {...submission}
      error={refusal ?? submission.error ?? guns.error}
      title={t("bookings.book")}
      submitLabel={t("bookings.submit")}
      onClose={onClose}
    >
      <Notice tone="caution" message={zoneNote} />
      <FieldPair>
        <DateTimeField mode="date" label={t("common.date")} {...useField(control, "date")} />
        <DateTimeField mode="time" label={t("common.time")} {...useField(control, "time")} />
      </FieldPair>
      <FieldPair>
        <SelectField
          label={t("range.lane")}
          {...useField(control, "lane")}
          options={useLaneOptions()}
        />
        <SelectField
          label={t("bookings.length")}
          {...useField(control, "minutes")}
          options={LENGTHS.map((minutes) => ({
            value: minutes,
            label: t("bookings.minutes", { minutes }),
          }))}
        />
      </FieldPair>
      <SelectField
        label={t("bookings.gun")}
        {...useField(control, "gunId")}
        options={[
          { value: null, label: t("common.none") },
          ...(guns.data ?? []).map(({ id, label, kind }) => ({
            value: id,
            label: `${label} (${t(`discipline.${kind}`)})`,
          })),
        ]}
      />
      {guns.more && <Button label={t("common.more")} onPress={guns.more} />}
      <SelectField
        label={t("bookings.repeat")}
        {...weeks}
        options={Array.from({ length: LIMITS.weeklyRepeats }, (_, index) => ({
          value: index + 1,
          label: index === 0 ? t("common.none") : t("bookings.weeks", { count: index + 1 }),
        }))}
      />
    </FormSheet>
  );
};
