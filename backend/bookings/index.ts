import type { Resource } from "../http/route";

export const bookings: Resource = () => {};
