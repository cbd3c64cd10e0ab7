import { createTransport } from "nodemailer";
import type { Language } from "../../src/validation/basics";
import type { Config, Smtp } from "../config";
import { Outage } from "../http/outage";
import { wordingFor } from "../wording";

export type Mailer = {
  delivery: "mail" | "console";
  sendCode(email: string, code: string, language: Language): Promise<void>;
};

/** Short enough for the app, which waits 15 s, to hear why no code came. */
const TIMEOUT_MS = 10_000;

const consoleMailer: Mailer = {
  delivery: "console",
  sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
};

const smtpMailer = ({ url, from }: Smtp): Mailer => {
  const transport = createTransport({
    url,
    // A password never travels unencrypted.
    requireTLS: new URL(url).password !== "",
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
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
          text: t("mail.codeText", { code }),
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
