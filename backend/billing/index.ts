import cookies from "@fastify/cookie";
import csrfProtection from "@fastify/csrf-protection";
import formBodies from "@fastify/formbody";
import type { FastifyError } from "fastify";
import type { Resource } from "../http/route";
import { serveAssets } from "./page/assets";
import { show } from "./page/show";
import { emailView } from "./page/signInViews";
import { servePlan } from "./planRoutes";
import { serveSignIn } from "./signInRoutes";

const PREFIX = "/billing";

/** The owner's page. It has a scope of its own, so the REST calls take no cookies or forms. */
export const billing: Resource = (backend) => {
  const cookieOptions = {
    path: PREFIX,
    httpOnly: true,
    sameSite: "strict",
    secure: backend.config.production,
  } as const;

  void backend.server.register(
    async (scope) => {
      await scope.register(cookies, { parseOptions: cookieOptions });
      await scope.register(formBodies);
      await scope.register(csrfProtection, { cookieOpts: cookieOptions, logLevel: "info" });
      scope.addHook("preHandler", (request, reply, proceed) =>
        request.method === "POST" ? scope.csrfProtection(request, reply, proceed) : proceed(),
      );
      scope.setErrorHandler<FastifyError>((error, request, reply) => {
        const { statusCode = 500 } = error;
        if (statusCode >= 500) request.log.error({ err: error }, "Request failed");
        return show(
          reply.status(statusCode),
          emailView("", statusCode < 500 ? "expired" : "failed"),
        );
      });
      serveAssets(scope);
      serveSignIn(scope, backend);
      servePlan(scope, backend);
    },
    { prefix: PREFIX },
  );
};
