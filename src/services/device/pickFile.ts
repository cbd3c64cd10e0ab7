import { File } from "expo-file-system";
import type { PickedFile } from "../../types/pickedFile";

/** Any kind of file is offered, since apps disagree on the type of a CSV. Null where none is picked. */
export const pickFile = async (): Promise<PickedFile | null> =>
  (await File.pickFileAsync({ mimeTypes: ["*/*"] })).result;
