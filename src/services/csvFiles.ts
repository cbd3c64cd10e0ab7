// Loaded on demand, as one file: Metro puts what two such files share into the app's start-up.
export { exportShots } from "./export/exportShots";
export { previewImport } from "./import/previewImport";
