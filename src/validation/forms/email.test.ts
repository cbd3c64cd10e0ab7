import { emailSchema, shownEmail } from "./accountInput";

test.each([
  ["Anna@Müller.de", "anna@xn--mller-kva.de"],
  ["anna@mu\u0308ller.de", "anna@xn--mller-kva.de"],
  ["anna@xn--mller-kva.de", "anna@xn--mller-kva.de"],
  ["\u200e ａｎｎａ＠example。org ", "anna@example.org"],
  ["İsmail@example.org", "ismail@example.org"],
  ["ivan@пример.рф", "ivan@xn--e1afmkfd.xn--p1ai"],
  ["anna@example.org@other.org", undefined],
  ["anna@example", undefined],
  ["an na@example.org", undefined],
])("the email %j is %j", (typed, stored) => {
  expect(emailSchema.safeParse(typed).data).toBe(stored);
});

test("an address is shown in its own script", () => {
  expect(shownEmail("anna@xn--mller-kva.de")).toBe("anna@müller.de");
});
