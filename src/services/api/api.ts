import { type AxiosAdapter, create } from "axios";
import { z } from "zod";
import { calls } from "../../validation/contract";
import type { RestCall, RestCallInput, RestCallOutput } from "../../validation/contract/restCall";
import { ApiError, failureOf } from "./failure";

const TIMEOUT_MS = 15_000;

type Calls = typeof calls;

/** One method for each call in the contract. */
export type Api = {
  [Name in keyof Calls]: (
    ...input: keyof RestCallInput<Calls[Name]> extends never ? [] : [RestCallInput<Calls[Name]>]
  ) => Promise<RestCallOutput<Calls[Name]>>;
};

export type Connection = {
  serverUrl: string;
  token(): Promise<string | null>;
  /** The server no longer knows this token. */
  onSignedOut(token: string | null, reason: "signedOut" | "accountDeleted"): void;
  /** Replaces the network, for the stand-in. */
  transport?: AxiosAdapter;
};

type Parts = Partial<Record<"params" | "query" | "body", unknown>>;

const encode = (schema: z.ZodType | undefined, value: unknown): unknown => {
  if (!schema) return undefined;
  const encoded = z.safeEncode(schema, value);
  if (encoded.success) return encoded.data;
  throw new ApiError({ kind: "refused", status: 400, code: "invalid", details: {} }, encoded.error);
};

export const createApi = ({ serverUrl, token, onSignedOut, transport }: Connection): Api => {
  const connection = {
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    ...(transport && { adapter: transport }),
  };

  const send = async (call: RestCall, input: Parts = {}): Promise<unknown> => {
    const params = encode(call.params, input.params) as Record<string, string>;
    const request = {
      method: call.method,
      url: call.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params[name] ?? ""),
      ),
      params: encode(call.query, input.query),
      data: encode(call.body, input.body) ?? (call.method === "GET" ? undefined : {}),
    };
    const bearer = call.access === "public" ? null : await token();
    try {
      const headers = bearer === null ? {} : { Authorization: `Bearer ${bearer}` };
      return call.response.parse((await create(connection).request({ ...request, headers })).data);
    } catch (error) {
      const failure = failureOf(error);
      const code = failure.kind === "refused" && failure.code;
      if (code === "signedOut" || code === "accountDeleted") onSignedOut(bearer, code);
      throw new ApiError(failure, error);
    }
  };

  // Each method is made at its first use, so that a launch does not build every call's schemas.
  return new Proxy<Record<string, unknown>>(
    {},
    {
      get: (made, name: keyof Calls) =>
        (made[name] ??= calls[name] && ((input?: Parts) => send(calls[name], input))),
    },
  ) as Api;
};
