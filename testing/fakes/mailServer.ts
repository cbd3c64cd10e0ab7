import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

/** A real SMTP server on loopback, without TLS, that keeps what it is sent. */
export const startMailServer = async (options: SMTPServerOptions = {}) => {
  const inbox: { to: string[]; message: string }[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, done) => {
      inbox.push({
        to: envelope.rcptTo.map(({ address }) => address),
        message: await text(stream),
      });
      done();
    },
    ...options,
  });
  // A client that gives up resets its connection.
  server.on("error", () => {});
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  const { port } = server.server.address() as AddressInfo;
  return {
    inbox,
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "Shot Log <shots@example.org>" },
    lastCode: () => /code is ([\d ]+)/.exec(inbox.at(-1)!.message)![1],
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
};
