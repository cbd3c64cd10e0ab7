import type { z } from "zod";

/** Who may make a call. Each level from `user` on includes those after it. */
export type Access = "public" | "user" | "member" | "coach" | "admin";

/**
 * One REST call. Its schemas run in both directions, so they use codecs and never `transform`:
 * a schema's input is the JSON on the wire, and its output is what the code on either side holds.
 */
export type RestCall = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
};

export type RestCallInput<C extends RestCall> = {
  [Part in keyof C & ("params" | "query" | "body")]: z.output<C[Part]>;
};

export type RestCallOutput<C extends RestCall> = z.output<C["response"]>;
