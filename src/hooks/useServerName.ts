import { useTranslation } from "react-i18next";
import { isUnencrypted } from "../validation/forms/serverAddress";

/** A server's address, which says so where it is unencrypted. */
export const useServerName = (server: string): string => {
  const { t } = useTranslation();
  return isUnencrypted(server) ? t("settings.unencrypted", { server }) : server;
};
