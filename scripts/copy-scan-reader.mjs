import { cpSync } from "node:fs";
import { basename } from "node:path";

// The browser's text reader, which recognizeWords.web.ts loads from /scan.
const FILES = [
  "tesseract.js/dist/worker.min.js",
  "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
  "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
];

for (const file of FILES) cpSync(`node_modules/${file}`, `dist/web/scan/${basename(file)}`);
