import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Card, RemoteList } from "../../../components";
import { useChosen, useClubWords, useRemoteList, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { foldCancelled } from "../../../rules/range/foldCancelled";
import { CancelSheet } from "../cancel-sheet/CancelSheet";

type Props = { when: "upcoming" | "past" };

export const BookingList = ({ when }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { sync } = useWorkspace();
  const { times, gunNeeded, bookingFlag } = useClubWords();
  const bookings = useRemoteList(["bookings", when], (api, offset) =>
    api.listBookings({ query: { when, offset } }),
  );
  const standing =
    when === "upcoming" ? bookings.data?.filter(({ status }) => status === "booked") : undefined;
  const [chosen, setChosen] = useChosen(standing);
  // Reminders come by sync, and must follow each booking that shows as new, cancelled or closed.
  const reminded = standing?.map(({ id, start, clash }) => [id, start, clash]).join();
  useEffect(() => {
    if (reminded !== undefined) void sync.run();
  }, [sync, reminded]);

  const cancelledWeeks = (starts: number[]): string =>
    t("bookings.weeksCancelled", {
      first: format.day(Math.min(...starts)),
      last: format.day(Math.max(...starts)),
    });

  return (
    <>
      <RemoteList
        remote={{ ...bookings, data: bookings.data && foldCancelled(bookings.data) }}
        empty={t("bookings.none")}
      >
        {({ starts, ...booking }) => (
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
            warning={starts.length > 1 ? cancelledWeeks(starts) : bookingFlag(booking)}
            onPress={standing && booking.status === "booked" ? () => setChosen(booking) : undefined}
          />
        )}
      </RemoteList>
      {chosen && <CancelSheet booking={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
};
