import { homedir } from "node:os";
import { join } from "node:path";
import { z } from "zod";

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default(join(homedir(), ".shot-log")),
  DATABASE_URL: z.url().optional(),
  LOCAL_BILLING: z.stringbool().optional(),
});

export type Config = {
  production: boolean;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
  /** Whether the app's test purchases grant the paid tier. */
  localBilling: boolean;
};

export const readConfig = (environment: Record<string, string | undefined>): Config => {
  const values = environmentSchema.parse(environment);
  const production = values.NODE_ENV === "production";
  return {
    production,
    host: values.HOST,
    port: values.PORT,
    dataDir: values.DATA_DIR,
    databaseUrl: values.DATABASE_URL,
    localBilling: values.LOCAL_BILLING ?? !production,
  };
};
