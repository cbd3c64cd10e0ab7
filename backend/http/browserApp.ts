import serveFiles from "@fastify/static";
import type { FastifyPluginAsync } from "fastify";

/** Expo puts a hash of the content into these files' names. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;

export const browserApp: FastifyPluginAsync<{ root: string }> = async (server, { root }) => {
  server.addHook("onSend", async (request, reply) => {
    const lasting = reply.statusCode < 400 && HASHED.test(request.routeOptions.url ?? "");
    reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    reply.header("vary", "accept-encoding");
  });
  // Each built file gets its own route, so no path from a request ever reaches the disk.
  await server.register(serveFiles, { root, wildcard: false, preCompressed: true });
};
