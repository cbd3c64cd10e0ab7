import type en from "../i18n/locales/en/app";

export type GuideTopic = keyof (typeof en)["guide"]["pages"];
