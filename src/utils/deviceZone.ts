/** The name of this device's time zone, such as Europe/Berlin. */
export const deviceZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;
