declare module "punycode.js" {
  export const toASCII: (domainOrEmail: string) => string;
  export const toUnicode: (domainOrEmail: string) => string;
}
