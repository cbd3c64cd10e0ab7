import { createTransport } from "nodemailer";
import type { Language } from "../../src/validation/basics";
import { CODE_DIGITS } from "../../src/validation/forms/accountInput";
import type { Config, Smtp } from "../config";
import { Outage } from "../http/outage";
import { type Wording, wordingFor } from "../wording";

export type Mailer = {
  delivery: "mail" | "console";
  sendCode(email: string, code: string, language: Language): Promise<void>;
};

/** Short enough for the app, which waits 15 s, to hear why no code came. */
export const SEND_DEADLINE_MS = 10_000;

const consoleMailer: Mailer = {
  delivery: "console",
  sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
};

const textOf = (t: Wording, code: string): string => {
  if (code.length === CODE_DIGITS.short) return t("mail.codeText", { code });
  const inFours = code.replace(/\d{4}(?!$)/g, "$& ");
  return `${t("mail.codeText", { code: inFours })}\n\n${t("mail.longCode")}`;
};

const smtpMailer = ({ url, from }: Smtp): Mailer => {
  const transport = createTransport({
    url,
    // A password never travels unencrypted.
    requireTLS: new URL(url).password !== "",
    // A mail server that never hangs up must not keep the process alive.
    socketCloseTimeout: 0,
  });
  return {
    delivery: "mail",
    sendCode: async (email, code, language) => {
      const t = wordingFor(language);
      try {
        await transport.sendMail({
          from,
          to: { name: "", address: email },
          subject: t("mail.codeSubject"),
          text: textOf(t, code),
          signal: AbortSignal.timeout(SEND_DEADLINE_MS),
          headers: { "Auto-Submitted": "auto-generated", "Content-Language": language },
        });
      } catch (error) {
        throw new Outage("mailFailed", "The mail server did not take the code", error);
      }
    },
  };
};

export const createMailer = ({ smtp, production }: Config): Mailer => {
  if (smtp) return smtpMailer(smtp);
  if (!production) return consoleMailer;
  throw new Error("Production never prints sign-in codes. Set SMTP_URL and MAIL_FROM.");
};
