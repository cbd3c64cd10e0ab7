import { fireEvent, render, screen } from "@testing-library/react-native";
import { TrendChart } from "./TrendChart";

const day = (index) => new Date(2026, 0, 1 + index, 12).getTime();

test("sums up sessions given in any order, weighing each shot alike", () => {
  render(
    <TrendChart
      sessions={[
        { startedAt: day(1), shotCount: 10, totalTenths: 900 },
        { startedAt: day(0), shotCount: 30, totalTenths: 3000 },
      ]}
    />,
  );
  fireEvent(screen.getByTestId("graph"), "layout", { nativeEvent: { layout: { width: 328 } } });
  expect(screen.getByRole("image", { name: "Average per shot" })).toBeOnTheScreen();
  for (const line of ["Latest: 9.00", "Average: 9.75", "Best: 10.00", "Sessions: 2"])
    expect(screen.getByText(line)).toBeOnTheScreen();
  expect(screen.getByText("Session number, 1 Jan 2026 to 2 Jan 2026")).toBeOnTheScreen();
});

test("says when its points are averages", () => {
  const sessions = Array.from({ length: 200 }, (_, index) => ({
    startedAt: day(index),
    shotCount: 10,
    totalTenths: 900,
  }));
  render(<TrendChart sessions={sessions} />);
  expect(screen.getByText("Each point averages 4 sessions.")).toBeOnTheScreen();
});

test("has an empty state", () => {
  render(<TrendChart sessions={[]} />);
  expect(screen.getByText("The trend starts with the first finished session.")).toBeOnTheScreen();
});
