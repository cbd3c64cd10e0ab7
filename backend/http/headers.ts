import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

const PREFLIGHT_SECONDS = 7200;

export const addHeaders = async (server: FastifyInstance): Promise<void> => {
  await server.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // The screen reader of Scan is WebAssembly, in a worker that starts from a blob.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", "blob:"],
        // The sign-in screen can point the app at any server.
        connectSrc: ["*", "data:", "blob:"],
        imgSrc: ["'self'", "data:", "blob:"],
        fontSrc: ["'self'", "data:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A club's own network may have no certificate.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    referrerPolicy: { policy: "same-origin" },
  });
  // Any origin may call, since a token is sent on purpose and cookies are never allowed across.
  await server.register(cors, {
    origin: "*",
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    maxAge: PREFLIGHT_SECONDS,
  });
  server.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });
};
