import { startBackend } from "../../testing/testBackend";

const start = async () => {
  const backend = await startBackend();
  const post = (url, payload) => backend.server.inject({ method: "POST", url, payload });
  const ask = async (email) => {
    await post("/auth/code", { email });
    return backend.codes.get(email);
  };
  return { ...backend, post, ask };
};

test("a code signs in once, however the email and the code are typed", async () => {
  const { post, ask } = await start();
  const code = await ask("ann@example.org");
  const typed = { email: " Ann@Example.ORG ", code: `${code.slice(0, 3)} ${code.slice(3)}` };
  const first = await post("/auth/verify", typed);
  expect(first.json().profile).toMatchObject({
    email: "ann@example.org",
    unfinished: true,
    role: "athlete",
  });
  expect((await post("/auth/verify", typed)).statusCode).toBe(401);
});

test("a code lasts ten minutes", async () => {
  const { post, ask, clock } = await start();
  const code = await ask("ann@example.org");
  clock.offset = 10 * 60_000;
  expect((await post("/auth/verify", { email: "ann@example.org", code })).json().code).toBe(
    "wrongCode",
  );
});
