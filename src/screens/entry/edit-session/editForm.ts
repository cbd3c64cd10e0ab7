import type { z } from "zod";
import type { SessionEdit } from "../../../rules/session/editSession";
import { joinNotes } from "../../../rules/sync/mergeSessions";
import { type Session, sessionSchema } from "../../../validation/records/session";
import { pastInstant, planFields, planFormSchema } from "../session-setup/setupForm";

const fieldsSchema = planFormSchema.extend(sessionSchema.pick({ feeling: true, note: true }).shape);

type Fields = z.input<typeof fieldsSchema>;

export const editFields = (session: Session): Fields => ({
  ...planFields(session, session.startedAt),
  feeling: session.feeling,
  note: session.note,
});

/**
 * Gives only what differs from `opened`, so that a change that sync brings meanwhile stays. If that
 * is a note, the typed one goes below it.
 */
export const editFormSchema = (
  opened: Session,
  current: Session,
): z.ZodType<SessionEdit, Fields> => {
  const before = editFields(opened);
  const text = sessionSchema.shape.note;
  const note = text
    .transform((typed) =>
      [typed, current.note].includes(opened.note) ? typed : joinNotes(current.note, typed),
    )
    .pipe(text);
  return fieldsSchema.extend({ note }).transform(({ day, time, ...values }, context) => ({
    ...Object.fromEntries(
      Object.entries(values).filter(([name, value]) => opened[name as keyof Session] !== value),
    ),
    ...((day !== before.day || time !== before.time) && {
      startedAt: pastInstant(day, time, context),
    }),
  }));
};
