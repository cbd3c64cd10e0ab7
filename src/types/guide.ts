import type en from "../i18n/locales/en/app.json";

export type GuideTopic = keyof (typeof en)["guide"]["pages"];
