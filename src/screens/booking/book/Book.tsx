import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AddButton, Button, EmptyLine, Screen, Section } from "../../../components";
import { useProfile, useSyncOnFocus } from "../../../hooks";
import { BookingForm } from "./BookingForm";
import { BookingList } from "./BookingList";

const MemberBook = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [booking, setBooking] = useState(false);
  const [showPast, setShowPast] = useState(false);
  // The form's lanes and clock come from the profile, which a sync refreshes.
  useSyncOnFocus();
  const foot = (
    <>
      <Button
        label={t("dayBoard.title")}
        onPress={() => navigation.navigate("DayBoard")}
        className="flex-1"
      />
      <AddButton label={t("bookings.book")} onPress={() => setBooking(true)} />
    </>
  );
  return (
    <Screen title={t("tabs.Book.name")} foot={foot}>
      <Section title={t("bookings.upcoming")}>
        <BookingList when="upcoming" />
      </Section>
      <Button label={t("bookings.past")} on={showPast} onPress={() => setShowPast(!showPast)} />
      {showPast && <BookingList when="past" />}
      {booking && <BookingForm onClose={() => setBooking(false)} />}
    </Screen>
  );
};

export const Book = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useProfile().club) return <MemberBook />;
  const foot = (
    <Button
      label={t("bookings.findClub")}
      onPress={() => navigation.navigate("Home", { screen: "Club" })}
      className="flex-1"
    />
  );
  return (
    <Screen title={t("tabs.Book.name")} foot={foot}>
      <EmptyLine message={t("bookings.noClub")} />
    </Screen>
  );
};
