import type { Language } from "../../src/validation/basics";

export type Mailer = {
  delivery: "mail" | "console";
  sendCode(email: string, code: string, language: Language): Promise<void>;
};

export const consoleMailer: Mailer = {
  delivery: "console",
  sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
};
