import { z } from "zod";
import { editedAtSchema, uploadedEditsSchema } from "../records/edits";
import { type Kinds, SYNCED_KINDS, UPLOADED_KINDS, type UploadedKind } from "./syncedKinds";
import { emptyReply } from "./wire";
import { versionTagSchema } from "./wireRecords";

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the API's types are inferred from this
const callsOf = <Kind extends UploadedKind>(kind: Kind) => {
  const { key, upload } = SYNCED_KINDS[kind];
  const params: Kinds[Kind]["upload"]["params"] = upload.params;
  const record: Kinds[Kind]["wire"] = SYNCED_KINDS[kind].wire;
  const both = { path: `/${kind}s/:${key}`, access: "user", params, response: emptyReply } as const;
  return {
    put: {
      ...both,
      method: "PUT",
      summary: `Store ${upload.noun}, unless the server holds a version that beats it`,
      body: z
        .object({
          editedAt: editedAtSchema,
          edits: uploadedEditsSchema.optional(),
          record: z.nullable(record),
        })
        .refine((body) => "edits" in body || Reflect.get(body, "record") !== null, {
          path: ["record"],
          error: "can be null, for a deletion, only beside edits",
        }),
    },
    delete: {
      ...both,
      method: "DELETE",
      summary: `Delete ${upload.noun} and all that belongs to it, also ahead of its upload`,
      query: z.object({
        editedAt: z.coerce.number().pipe(editedAtSchema).optional(),
        version: versionTagSchema,
      }),
    },
  } as const;
};

type Verb = "put" | "delete";
type CallName<V extends Verb, Kind extends UploadedKind> = `${V}${Capitalize<Kind>}`;
type CallsFor<V extends Verb> = {
  [Kind in UploadedKind as CallName<V, Kind>]: ReturnType<typeof callsOf<Kind>>[V];
};

export const callName = <V extends Verb>(verb: V, kind: UploadedKind): CallName<V, UploadedKind> =>
  `${verb}${kind.charAt(0).toUpperCase()}${kind.slice(1)}` as CallName<V, UploadedKind>;

/** `putGoal`, `deleteGoal` and their like, for each kind that a phone can change. */
export const uploadCalls = Object.fromEntries(
  UPLOADED_KINDS.flatMap((kind) =>
    (["put", "delete"] as const).map((verb) => [callName(verb, kind), callsOf(kind)[verb]]),
  ),
) as CallsFor<"put"> & CallsFor<"delete">;
