import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, FactList, Notice, Sheet } from "../../../components";
import { useAction, useClubWords, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { Booking } from "../../../validation/contract/bookings";

type Props = { booking: Booking; onClose(): void };

export const CancelSheet = ({ booking, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { times, memberName } = useClubWords();
  const { api, sync } = useWorkspace();
  const { run, busy, error } = useAction(
    (following: boolean) => api.cancelBooking({ params: { id: booking.id }, body: { following } }),
    () => {
      onClose();
      void sync.run();
    },
  );
  return (
    <Sheet title={t("range.laneNumber", { lane: booking.lane })} busy={busy} onClose={onClose}>
      <FactList
        facts={[
          { label: t("range.member"), value: memberName(booking.userName) },
          { label: t("common.date"), value: format.day(booking.start) },
          { label: t("common.time"), value: times(booking.start, booking.end) },
        ]}
      />
      <Notice message={error} />
      <Button label={t("bookings.cancel")} busy={busy} onPress={() => run(false)} />
      {booking.recurrenceId !== null && (
        <Button label={t("bookings.cancelFollowing")} busy={busy} onPress={() => run(true)} />
      )}
    </Sheet>
  );
};
