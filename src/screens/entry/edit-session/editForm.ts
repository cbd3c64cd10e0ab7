import type { z } from "zod";
import type { SessionEdit } from "../../../rules/session/editSession";
import { type Session, sessionSchema } from "../../../validation/records/session";
import { pastInstant, planFields, planFormSchema } from "../session-setup/setupForm";

const fieldsSchema = planFormSchema.extend(sessionSchema.pick({ feeling: true, note: true }).shape);

type Fields = z.input<typeof fieldsSchema>;

export const editFields = (session: Session): Fields => ({
  ...planFields(session, session.startedAt),
  feeling: session.feeling,
  note: session.note,
});

/** Gives only what differs from `opened`, so that a change that sync brings meanwhile stays. */
export const editFormSchema = (opened: Session): z.ZodType<SessionEdit, Fields> => {
  const before = editFields(opened);
  return fieldsSchema.transform(({ day, time, ...values }, context) => ({
    ...Object.fromEntries(
      Object.entries(values).filter(([name, value]) => opened[name as keyof Session] !== value),
    ),
    ...((day !== before.day || time !== before.time) && {
      startedAt: pastInstant(day, time, context),
    }),
  }));
};
