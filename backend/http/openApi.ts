import swagger from "@fastify/swagger";
import type { FastifyInstance, FastifySchema } from "fastify";
import { z } from "zod";
import { description, version } from "../../package.json";
import { calls, REFUSALS, refusalSchema } from "../../src/validation/contract";
import type { Access, RestCall } from "../../src/validation/contract/restCall";

const CALLERS: Record<Access, string> = {
  public: "Needs no token.",
  user: "For any signed-in user.",
  member: "For the members of a club.",
  coach: "For a club's coaches and admins.",
  admin: "For a club's admins.",
};

const NAMES = new Map<RestCall, string>(Object.entries(calls).map(([name, call]) => [call, name]));

/** A schema's input side is the JSON on the wire, in answers too. */
const onWire = (schema: z.ZodType): object => {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: "input" });
  return described;
};

const refusalCodes = Object.entries(REFUSALS)
  .map(([code, status]) => `- \`${code}\`: ${status}`)
  .join("\n");

const refusal = (description: string): object => ({
  description,
  $ref: "#/components/schemas/Refusal",
});

const describe = (call: RestCall): FastifySchema => ({
  operationId: NAMES.get(call),
  summary: call.summary,
  description: CALLERS[call.access],
  tags: call.path.split("/").slice(1, 2),
  security: call.access === "public" ? [] : [{ bearer: [] }],
  ...(call.params && { params: onWire(call.params) }),
  ...(call.query && { querystring: onWire(call.query) }),
  ...(call.body && { body: onWire(call.body) }),
  response: {
    200: { ...onWire(call.response), description: "Done" },
    ...(call.access !== "public" && { 401: refusal("The token is missing or revoked") }),
    "4xx": refusal("Refused, for the reason in `code`"),
  },
});

type Paths = Record<string, Record<string, { requestBody?: { required: boolean } }>>;

/** The plugin takes every body to be required. */
const markOptionalBodies = (paths: Paths): void => {
  for (const { path, method, body } of NAMES.keys()) {
    const { requestBody } = paths[path.replace(/:(\w+)/g, "{$1}")]?.[method.toLowerCase()] ?? {};
    if (requestBody && body?.safeParse(undefined).success) requestBody.required = false;
  }
};

/** Describes every call of the contract that is served after this. */
export const addOpenApi = async (server: FastifyInstance): Promise<void> => {
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Shot Log", description, version },
      components: {
        securitySchemes: {
          bearer: { type: "http", scheme: "bearer", description: "From POST /auth/verify" },
        },
        schemas: {
          Refusal: { ...onWire(refusalSchema), description: `Status by code:\n\n${refusalCodes}` },
        },
      },
    },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.call ? describe(config.call) : { hide: true },
    }),
  });
  server.get("/openapi.json", async () => {
    const document = server.swagger();
    markOptionalBodies(document.paths as Paths);
    return document;
  });
};
