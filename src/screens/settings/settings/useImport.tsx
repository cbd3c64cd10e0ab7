import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TreeItem } from "../../../components";
import { pickFile } from "../../../services/device/pickFile";
import type { PickedFile } from "../../../types/pickedFile";
import { ImportSheet } from "../import-sheet/ImportSheet";

/** The menu's row for Import CSV, and its preview once a file is picked. */
export const useImport = (): [row: TreeItem, preview: ReactElement | null] => {
  const { t } = useTranslation();
  const [file, setFile] = useState<PickedFile | null>(null);
  return [
    { label: t("import.title"), onPress: () => void pickFile().then(setFile) },
    file && <ImportSheet file={file} onClose={() => setFile(null)} />,
  ];
};
