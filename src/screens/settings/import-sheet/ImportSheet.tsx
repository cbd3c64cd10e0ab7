import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, flash, Notice, Sheet } from "../../../components";
import { useAction, useProfile, useWorkspace } from "../../../hooks";
import { deviceRegion } from "../../../services/device/deviceRegion";
import type { Preview } from "../../../services/import/previewImport";
import { IMPORT_LIMITS, Refusal } from "../../../services/import/refusal";
import type { PickedFile } from "../../../types/pickedFile";
import { CountFacts } from "./CountFacts";

type Props = { file: PickedFile; onClose(): void };

/** Reads a picked file, and shows what Add would store, or why the file is refused. */
export const ImportSheet = ({ file, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { hand } = useProfile();
  const [preview, setPreview] = useState<Preview>();
  const [refusal, setRefusal] = useState<string>();
  const [percent, setPercent] = useState(0);
  const showProgress = (share: number): void => setPercent(Math.floor(share * 100));

  const read = useAction(async () => {
    const { previewImport } = await import("../../../services/csvFiles");
    const { region } = deviceRegion();
    await previewImport(workspace, file, { hand, region }, showProgress).then(
      setPreview,
      (error) => {
        if (!(error instanceof Refusal)) throw error;
        setRefusal(
          t(`import.refused.${error.fault}`, { replace: { ...IMPORT_LIMITS, ...error.place } }),
        );
      },
    );
  });
  const add = useAction(
    (chosen: Preview) => chosen.add(showProgress),
    (_, { fresh }) => {
      onClose();
      flash(t("import.done", { sessions: fresh.sessions }), "success");
    },
  );
  const [start] = useState(() => read.run);
  useEffect(() => start(), [start]);

  return (
    <Sheet title={t("import.title")} busy={add.busy} onClose={onClose}>
      {preview && (
        <>
          <CountFacts title={t("import.fresh")} {...preview.fresh} />
          <CountFacts title={t("import.here")} {...preview.here} />
          {preview.splitDays > 0 && (
            <AppText tone="caution">{t("import.split", { days: preview.splitDays })}</AppText>
          )}
        </>
      )}
      {(read.busy || add.busy) && <AppText>{t("import.progress", { percent })}</AppText>}
      <Notice message={refusal ?? read.error ?? add.error} />
      {preview && preview.fresh.sessions > 0 && (
        <Button label={t("import.add")} busy={add.busy} onPress={() => add.run(preview)} />
      )}
    </Sheet>
  );
};
