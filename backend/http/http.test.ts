import { calls, REFUSALS } from "../../src/validation/contract";
import { startBackend } from "../../testing/drivers/testBackend";

const profile = { name: "Ann", discipline: "rifle", language: "en", hand: "right" };

test.each([
  [
    { ...profile, name: "x".repeat(101) },
    400,
    "body/name: Use at most 100 characters. (nameTooLong)",
  ],
  [{ ...profile, hand: "both" }, 400, "body/hand: Invalid option"],
  [{ ...profile, name: "x".repeat(300_000) }, 413, "at most 262144 bytes"],
  ['{"name":', 400, "not valid JSON"],
])("refusal %# names its cause", async (payload, status, cause) => {
  const { server, addUser } = await startBackend();
  const headers = { ...(await addUser()).headers, "content-type": "application/json" };
  const reply = await server.inject({ method: "PUT", url: "/me", headers, payload });
  expect([reply.statusCode, reply.json().message]).toEqual([
    status,
    expect.stringContaining(cause),
  ]);
});

test.each([
  ["/me", "signedOut", "Sign in again"],
  ["/nowhere", "notFound", "No such route"],
  ["/sessions/%E0%A4%A", "invalid", "not a valid url"],
])("GET %s is refused as %s, in a sentence", async (url, code, cause) => {
  const { server } = await startBackend();
  const refusal = { code, message: expect.stringContaining(cause), details: {} };
  expect((await server.inject(url)).json()).toEqual(refusal);
});

test("the health check follows the database, and a failure gives nothing away", async () => {
  const { server, db, addUser } = await startBackend({ LOG_LEVEL: "silent" });
  const { headers } = await addUser();
  expect((await server.inject("/health")).json()).toEqual({ status: "ok" });
  await db.schema.alterTable("users").renameTo("gone").execute();
  expect((await server.inject("/health")).statusCode).toBe(503);
  const failed = await server.inject({ url: "/me", headers });
  expect([failed.statusCode, failed.json()]).toEqual([500, { message: "The server failed" }]);
});

test("answers are never cached or framed, and do not force https", async () => {
  const { server } = await startBackend();
  const { headers } = await server.inject("/me");
  expect(headers).toMatchObject({
    "cache-control": "no-store",
    "x-content-type-options": "nosniff",
    "content-security-policy": expect.stringContaining("frame-ancestors 'self'"),
  });
  expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
});

test("an app from another address may send a token, but no cookies", async () => {
  const { server } = await startBackend();
  const { headers } = await server.inject({
    method: "OPTIONS",
    url: "/me",
    headers: {
      origin: "https://app.example.org",
      "access-control-request-method": "PUT",
      "access-control-request-headers": "authorization",
    },
  });
  expect(headers).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-allow-methods": expect.stringContaining("PUT"),
    "access-control-allow-headers": "authorization",
  });
  expect(headers).not.toHaveProperty("access-control-allow-credentials");
});

test("OpenAPI lists each call of the contract with its access, as it is on the wire", async () => {
  const { server } = await startBackend();
  const { paths, components } = (await server.inject("/openapi.json")).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(Object.keys(calls).length);
  for (const [name, { path, method, access }] of Object.entries(calls)) {
    expect(paths[path.replace(/:(\w+)/g, "{$1}")][method.toLowerCase()]).toMatchObject({
      operationId: name,
      security: access === "public" ? [] : [{ bearer: [] }],
      responses: { 200: {}, "4XX": {} },
    });
  }
  expect(paths["/fees/{id}"]).toMatchObject({
    put: { requestBody: { required: true } },
    delete: { requestBody: { required: false } },
  });
  const schemaOf = (status) =>
    paths["/me"].get.responses[status].content["application/json"].schema;
  expect(schemaOf(200).properties.createdAt).toMatchObject({ type: "string", format: "date-time" });
  expect(schemaOf(401).$ref).toBe("#/components/schemas/Refusal");
  expect(components.schemas.Refusal.properties.code.enum).toEqual(Object.keys(REFUSALS));
});
