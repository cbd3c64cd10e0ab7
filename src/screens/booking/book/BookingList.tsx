import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, RemoteList } from "../../../components";
import { useClubWords, useRemoteList } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { Booking } from "../../../validation/contract/bookings";

type Props = { when: "upcoming" | "past"; onOpen?: (booking: Booking) => void };

export const BookingList = ({ when, onOpen }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { times, gunNeeded, bookingFlag } = useClubWords();
  const bookings = useRemoteList(["bookings", when], (api, offset) =>
    api.listBookings({ query: { when, offset } }),
  );
  return (
    <RemoteList remote={bookings} empty={t("bookings.none")}>
      {(booking) => (
        <Card
          title={format.day(booking.start)}
          figure={
            booking.status === "cancelled"
              ? t("bookings.cancelled")
              : t("range.laneNumber", { lane: booking.lane })
          }
          detail={[
            times(booking.start, booking.end),
            booking.recurrenceId && t("bookings.weekly"),
            gunNeeded(booking),
          ]
            .filter(Boolean)
            .join("\n")}
          warning={bookingFlag(booking)}
          onPress={onOpen && booking.status === "booked" ? () => onOpen(booking) : undefined}
        />
      )}
    </RemoteList>
  );
};
