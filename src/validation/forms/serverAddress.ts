import { z } from "zod";
import { typedText } from "../basics";

const ADDRESS = /^https?:\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(?::(\d{1,5}))?$/;
const HIGHEST_PORT = 65535;

const PRIVATE_IPV4 = /^(127|10|172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)\./;
const PRIVATE_IPV6 = /^\[(::1\]|(f[cd][0-9a-f]{2}|fe[89ab][0-9a-f]):)/;
/** Names that are reserved, so that no public server can have them. */
const PRIVATE_NAME = /(^|\.)localhost$|\.(local|internal|home\.arpa)$/;

const isPrivate = (host: string): boolean =>
  z.regexes.ipv4.test(host)
    ? PRIVATE_IPV4.test(host)
    : PRIVATE_IPV6.test(host) || PRIVATE_NAME.test(host);

export const isUnencrypted = (serverUrl: string): boolean => serverUrl.startsWith("http://");

const LOOPBACK = /^http:\/\/(127\.|\[::1\]|([^:]*\.)?localhost(:|$))/;

/** Unencrypted, and not kept within this device. */
export const canBeOverheard = (serverUrl: string): boolean =>
  isUnencrypted(serverUrl) && !LOOPBACK.test(serverUrl);

/** One spelling for each server, since local data is kept by its address. */
export const serverUrlSchema = typedText("serverUrl")
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .overwrite((text) => (text.includes("://") ? text : `https://${text}`).replace(/\/+$/, ""))
  .superRefine((address, context) => {
    const [, host, port = 0] = ADDRESS.exec(address) ?? [];
    if (!host || Number(port) > HIGHEST_PORT) context.addIssue("serverUrl");
    else if (isUnencrypted(address) && !isPrivate(host)) context.addIssue("serverUrlPublic");
  });
