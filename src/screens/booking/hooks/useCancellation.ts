import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/format";
import type { Cancellation } from "../cancel-sheet/cancellation";
import type { Booking } from "../../../validation/contract/bookings";
import { useAction } from "../../../hooks/useAction";
import { useClubWords } from "../../../hooks/useClubWords";
import { useWorkspace } from "../../../hooks/useServices";

/** The question of cancelling a booking, while it is open, and the way to open it. */
export const useCancellation = (): [Cancellation | undefined, (booking: Booking) => void] => {
  const { t } = useTranslation();
  const format = useFormat();
  const { times, memberName } = useClubWords();
  const { api, sync } = useWorkspace();
  const [booking, setBooking] = useState<Booking>();
  const { run, busy, error, reset } = useAction(api.cancelBooking, () => {
    setBooking(undefined);
    void sync.run();
  });
  const open = (next?: Booking): void => {
    reset();
    setBooking(next);
  };
  const cancellation = booking && {
    facts: [
      { label: t("range.member"), value: memberName(booking.userName) },
      { label: t("common.date"), value: format.day(booking.start) },
      { label: t("common.time"), value: times(booking.start, booking.end) },
    ],
    lane: booking.lane,
    weekly: booking.recurrenceId !== null,
    busy,
    error,
    cancel: (following: boolean) => run({ params: { id: booking.id }, body: { following } }),
    close: () => open(),
  };
  return [cancellation, open];
};
