import type { FastifyReply } from "fastify";
import { type Language, LANGUAGES } from "../../../src/validation/basics";
import { wordingFor } from "../../wording";
import { frame, type View } from "./frame";

/** Stricter than the app's, since this page needs no script at all. */
const POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
  "base-uri 'none'",
].join("; ");

/** The first of the browser's languages that we have. */
export const browserLanguage = ({ request }: FastifyReply): Language =>
  (request.headers["accept-language"] ?? "")
    .split(",")
    .flatMap((tag) =>
      LANGUAGES.filter((language) => language === tag.trim().split(/[-;]/)[0]),
    )[0] ?? "en";

export const show = (
  reply: FastifyReply,
  view: View,
  language = browserLanguage(reply),
): FastifyReply => {
  const viewer = { language, t: wordingFor(language), csrfToken: reply.generateCsrf() };
  return reply
    .type("text/html; charset=utf-8")
    .header("content-security-policy", POLICY)
    .send(frame(viewer, view(viewer)).source);
};
