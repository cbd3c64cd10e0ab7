import ipaddr from "ipaddr.js";

/** What a limit counts as one address. A single IPv6 connection has a whole /64 to choose from. */
export const networkOf = (address: string): string =>
  ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 8).join(".") : address;
