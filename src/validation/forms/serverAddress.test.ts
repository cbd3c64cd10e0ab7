import fc from "fast-check";
import { canBeOverheard, serverUrlSchema } from "./serverAddress";

const verdictOn = (typed) => {
  const { data, error } = serverUrlSchema.safeParse(typed);
  return data ?? error.issues.map((issue) => issue.message).join();
};

test.each([
  [" Shots.Example.org/ ", "https://shots.example.org"],
  ["HTTP://192.168.1.20:3000/", "http://192.168.1.20:3000"],
  ["ｈｔｔｐ：／／１０．０．２．２", "http://10.0.2.2"],
  ["https://192.0.2.1", "https://192.0.2.1"],
  ["ftp://10.0.0.1", "serverUrl"],
  ["https://example.org:70000", "serverUrl"],
  ["http://10.0.0.1@example.org", "serverUrl"],
  ["/".repeat(250_000), "serverUrl"],
])("address %#", (typed, verdict) => expect(verdictOn(typed)).toBe(verdict));

test.each(["localhost:3000", "[::1]", "[fd12:3::1]:80", "[fe80::1]", "pi.local", "nas.home.arpa"])(
  "plain HTTP is taken for %s",
  (host) => expect(verdictOn(`http://${host}`)).toBe(`http://${host}`),
);

test.each([
  "example.org",
  "10.0.0.1.example.org",
  "localhost.example.org",
  "notlocalhost",
  "010.0.0.1",
  "[2001:db8::1]",
  "[fd::1]",
  "[::1:1]",
])("plain HTTP is refused for %s", (host) =>
  expect(verdictOn(`http://${host}`)).toBe("serverUrlPublic"),
);

test("plain HTTP is taken for exactly the private IPv4 ranges", () => {
  const edge = fc.constantFrom(9, 10, 11, 15, 16, 31, 32, 100, 127, 168, 169, 172, 192, 254);
  fc.assert(
    fc.property(edge, edge, fc.nat(255), (a, b, rest) => {
      const inRange =
        a === 10 ||
        a === 127 ||
        (a === 172 && b >= 16 && b <= 31) ||
        (a === 192 && b === 168) ||
        (a === 169 && b === 254);
      const address = `http://${a}.${b}.${rest}.1`;
      expect(verdictOn(address)).toBe(inRange ? address : "serverUrlPublic");
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("only plain HTTP that leaves the device can be overheard", () => {
  const exposed = ["http://10.0.0.1", "http://localhost.local"];
  const safe = ["https://10.0.0.1", "http://127.0.0.1:3000", "http://localhost", "http://[::1]"];
  expect([...exposed, ...safe].filter(canBeOverheard)).toEqual(exposed);
});
