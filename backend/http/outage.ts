/** Something that the server needs is down. The client gets the message, and the log the cause. */
export class Outage extends Error {
  constructor(
    readonly code: "mailFailed" | "databaseFailed",
    message: string,
    cause: unknown,
  ) {
    super(message, { cause });
  }
}
