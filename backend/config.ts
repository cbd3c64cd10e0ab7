import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { z } from "zod";
import type { DatabaseAddress } from "./db/openDatabase";

const PORT_RULE = "must be a whole number from 0 to 65535";
const LOG_LEVELS = ["silent", "error", "warn", "info"] as const;

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")]);

const environmentSchema = z
  .object({
    NODE_ENV: z.string().optional(),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce
      .number(PORT_RULE)
      .int(PORT_RULE)
      .min(0, PORT_RULE)
      .max(65535, PORT_RULE)
      .default(3000),
    DATA_DIR: z.string().default(join(homedir(), ".shot-log")),
    DATABASE_URL: z
      .url({
        protocol: /^postgres(ql)?$/,
        error: "must look like postgres://user:password@host/name",
      })
      .optional(),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: "must look like smtps://user:password@host",
      })
      .optional(),
    MAIL_FROM: z.string().regex(/\S@\S/, "must hold an email address").optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(/[\s,]+/))
      .refine(
        (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success),
        'must list IP addresses, ranges such as 10.0.0.0/8, or "loopback"',
      )
      .default([]),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("warn"),
    LOCAL_BILLING: z.stringbool("must be true or false").optional(),
  })
  .refine((values) => !values.SMTP_URL || values.MAIL_FROM, {
    path: ["MAIL_FROM"],
    error: "must be set together with SMTP_URL",
  });

export type Smtp = { url: string; from: string };

export type Config = {
  production: boolean;
  host: string;
  port: number;
  database: DatabaseAddress;
  smtp: Smtp | undefined;
  /** Whose X-Forwarded-* headers to believe. */
  trustedProxies: string[];
  logLevel: (typeof LOG_LEVELS)[number];
  /** Whether the app's test purchases grant the paid tier. */
  localBilling: boolean;
};

/** An empty setting counts as unset. A faulty one is named but not shown: it may hold a password. */
export const readConfig = (environment: Record<string, string | undefined>): Config => {
  const { data: values, error } = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join("\n"),
    );
  }
  const { DATABASE_URL, SMTP_URL, MAIL_FROM } = values;
  const production = values.NODE_ENV === "production";
  return {
    production,
    host: values.HOST,
    port: values.PORT,
    database: DATABASE_URL
      ? { url: DATABASE_URL }
      : { file: resolve(values.DATA_DIR, "shot-log.sqlite") },
    smtp: SMTP_URL && MAIL_FROM ? { url: SMTP_URL, from: MAIL_FROM } : undefined,
    trustedProxies: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    localBilling: values.LOCAL_BILLING ?? !production,
  };
};
