import { useTranslation } from "react-i18next";
import { flash, type TreeItem } from "../../../components";
import { useAction, useWorkspace } from "../../../hooks";
import { saveFile } from "../../../services/device/saveFile";
import { exportShots } from "../../../services/export/exportShots";

/** The menu's row for Export CSV. */
export const useExport = (): TreeItem => {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { run, busy } = useAction(async () => {
    try {
      const { fileName, text, sessions } = await exportShots(workspace);
      if (sessions === 0) flash(t("common.noSessions"));
      else if (await saveFile(fileName, "text/csv", text))
        flash(t("export.done", { sessions }), "success");
    } catch {
      flash(t("export.failed"));
    }
  });
  return { label: t("export.title"), value: busy ? t("common.loading") : undefined, onPress: run };
};
