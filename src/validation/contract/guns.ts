import { z } from "zod";
import { disciplineSchema, idSchema, nameSchema, requiredTextSchema } from "../basics";
import { clubDateSchema, memberNameSchema } from "../rangeBasics";
import type { RestCall } from "./restCall";
import { seenOf } from "./seen";
import { emptyReply, idParams, pageOf, pageQuery } from "./wire";

export const gunInputSchema = z.object({
  label: nameSchema,
  kind: disciplineSchema,
  serial: nameSchema,
  status: z.enum(["ok", "service", "retired"]),
});

export const gunSchema = gunInputSchema.extend({
  id: idSchema,
  clubId: idSchema,
  label: z.string(),
  serial: z.string(),
});

export const maintenanceInputSchema = z.object({
  date: clubDateSchema,
  work: requiredTextSchema,
});

const maintenanceSchema = maintenanceInputSchema.extend({
  id: idSchema,
  gunId: idSchema,
  work: z.string(),
  byUserId: idSchema.nullable(),
  byName: memberNameSchema,
});

export type Maintenance = z.output<typeof maintenanceSchema>;
export type GunInput = z.output<typeof gunInputSchema>;

export const gunCalls = {
  listGuns: {
    method: "GET",
    path: "/guns",
    summary: "List the club's guns",
    access: "coach",
    query: pageQuery,
    response: pageOf(gunSchema),
  },
  listBookableGuns: {
    method: "GET",
    path: "/guns/bookable",
    summary: "List the guns that can be booked, without their serial numbers",
    access: "member",
    query: pageQuery,
    response: pageOf(gunSchema.pick({ id: true, label: true, kind: true })),
  },
  getGun: {
    method: "GET",
    path: "/guns/:id",
    summary: "Read a gun",
    access: "coach",
    params: idParams,
    response: gunSchema,
  },
  saveGun: {
    method: "PUT",
    path: "/guns/:id",
    summary: "Add or change a gun",
    access: "admin",
    params: idParams,
    body: gunInputSchema.extend({ seen: seenOf(gunSchema.omit({ id: true, clubId: true })) }),
    response: gunSchema,
  },
  listMaintenance: {
    method: "GET",
    path: "/guns/:id/maintenance",
    summary: "Read a gun's maintenance log, newest first",
    access: "coach",
    params: idParams,
    query: pageQuery,
    response: pageOf(maintenanceSchema),
  },
  logMaintenance: {
    method: "POST",
    path: "/guns/:id/maintenance",
    summary: "Add to a gun's maintenance log",
    access: "coach",
    params: idParams,
    body: maintenanceInputSchema.extend({ id: idSchema }),
    response: emptyReply,
  },
  deleteMaintenance: {
    method: "DELETE",
    path: "/guns/:id/maintenance/:entryId",
    summary: "Remove one's own maintenance entry; an admin can remove anyone's",
    access: "coach",
    params: idParams.extend({ entryId: idSchema }),
    response: emptyReply,
  },
} as const satisfies Record<string, RestCall>;

export const gunRefusals = { futureDate: 409, serialTaken: 409 } as const;
