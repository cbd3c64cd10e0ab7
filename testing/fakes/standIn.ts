import axios, { type AxiosAdapter, AxiosError } from "axios";
import type { FastifyInstance } from "fastify";

/** `lostReply` commits on the server and then fails; `status` answers without reaching it. */
export type Fault = "offline" | "timeout" | "lostReply" | { status: number; code?: string };

/** The API stand-in: a transport for the real client that calls the real backend in process. */
export const createTransport = (server: FastifyInstance) => {
  const network = {
    /** Applies to every call until it is cleared. A function decides call by call. */
    fault: undefined as Fault | ((call: string) => Fault | undefined) | undefined,
    /** Calls wait for this. */
    delay: undefined as Promise<unknown> | undefined,
    /** Runs between the server's answer and its arrival. */
    beforeReply: undefined as ((call: string) => unknown) | undefined,
    calls: [] as string[],
  };

  const transport: AxiosAdapter = async (config) => {
    const method = config.method!.toUpperCase();
    const url = axios.getUri({ url: config.url, params: config.params });
    network.calls.push(`${method} ${url}`);
    await network.delay;
    const fault =
      typeof network.fault === "function" ? network.fault(`${method} ${url}`) : network.fault;
    if (fault === "offline") throw new AxiosError("Network Error", "ERR_NETWORK", config);
    if (fault === "timeout") throw new AxiosError("Timed out", "ETIMEDOUT", config);

    const reply =
      typeof fault === "object"
        ? {
            statusCode: fault.status,
            body: JSON.stringify({ code: fault.code, message: "", details: {} }),
          }
        : await server.inject({
            method: method as any,
            url,
            headers: config.headers.toJSON() as any,
            payload: config.data,
          });
    await network.beforeReply?.(`${method} ${url}`);
    if (fault === "lostReply") throw new AxiosError("Network Error", "ERR_NETWORK", config);

    const response = {
      status: reply.statusCode,
      statusText: "",
      headers: {},
      data: reply.body,
      config,
    };
    if (response.status >= 400)
      throw new AxiosError("Refused", "ERR_BAD_RESPONSE", config, null, response);
    return response;
  };

  return { transport, network };
};
