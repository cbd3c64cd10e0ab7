import { useTranslation } from "react-i18next";
import { flash, type TreeItem } from "../../../components";
import { useAction, usePreferences, useWorkspace } from "../../../hooks";
import { deviceRegion } from "../../../services/device/deviceRegion";
import { saveFile } from "../../../services/device/saveFile";

/** The menu's row for Export CSV. */
export const useExport = (): TreeItem => {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [, update] = usePreferences();
  const save = async (): Promise<void> => {
    const { exportShots } = await import("../../../services/csvFiles");
    const { fileName, text, sessions, incomplete } = await exportShots(
      workspace,
      deviceRegion().decimalComma,
    );
    if (sessions === 0) return flash(t(incomplete ? "sync.notFetched" : "common.noSessions"));
    if (!(await saveFile(fileName, "text/csv", text))) return;
    if (incomplete) return flash(t("sync.exportIncomplete", { sessions }));
    update({ exportedAt: workspace.now() });
    flash(t("export.done", { sessions }), "success");
  };
  const { run, busy } = useAction(() => save().catch(() => flash(t("export.failed"))));
  return { label: t("export.title"), value: busy ? t("common.loading") : undefined, onPress: run };
};
