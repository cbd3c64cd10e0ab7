import { accounts } from "./accounts";
import { billing } from "./billing";
import { bookings } from "./bookings";
import { clubs } from "./clubs";
import { coaching } from "./coaching";
import { competitions } from "./competitions";
import { fees } from "./fees";
import { guns } from "./guns";
import { health } from "./http/health";
import { premium } from "./premium";
import { sync } from "./sync";
import type { Resource } from "./http/route";

export const resources: Resource[] = [
  health,
  accounts,
  sync,
  premium,
  clubs,
  coaching,
  billing,
  bookings,
  guns,
  fees,
  competitions,
];
