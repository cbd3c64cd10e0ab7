import type { PickedFile } from "../../types/pickedFile";

export const pickFile = (): Promise<PickedFile | null> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    // Safari sends no event to an input that is outside the page.
    document.body.append(input);
    input.click();
  });
