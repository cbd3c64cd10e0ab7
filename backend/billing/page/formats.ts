import type { Viewer } from "./frame";

const localeOf = ({ language }: Viewer): string => (language === "en" ? "en-GB" : language);

export const euros = (viewer: Viewer, cents: number): string =>
  new Intl.NumberFormat(localeOf(viewer), { style: "currency", currency: "EUR" }).format(
    cents / 100,
  );

export const daysIn = (viewer: Viewer, timeZone: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(localeOf(viewer), { dateStyle: "medium", timeZone });
