import type { Worker } from "tesseract.js";
import type { Word } from "../../rules/scan/lines";
import { isDark, tiltOf } from "../../rules/scan/pixels";

const SURVEY_SIDE = 640;
const READ_SIDE = 1280;

const paint = (
  photo: HTMLImageElement,
  longSide: number,
  turn = 0,
): OffscreenCanvasRenderingContext2D => {
  const zoom = longSide / Math.max(photo.width, photo.height);
  const [width, height] = [photo.width * zoom, photo.height * zoom];
  const pen = new OffscreenCanvas(width, height).getContext("2d");
  if (!pen) throw new Error("The browser gave no canvas");
  pen.imageSmoothingQuality = "high";
  pen.save();
  pen.translate(width / 2, height / 2);
  pen.rotate(turn);
  pen.drawImage(photo, -width / 2, -height / 2, width, height);
  pen.restore();
  return pen;
};

/** Tesseract wants large, level, dark print on a light ground. */
const prepare = async (photoUri: string): Promise<OffscreenCanvas> => {
  const photo = new Image();
  photo.src = photoUri;
  await photo.decode();
  const survey = paint(photo, SURVEY_SIDE);
  const pixels = survey.getImageData(0, 0, survey.canvas.width, survey.canvas.height);
  const pen = paint(photo, READ_SIDE, -tiltOf(pixels));
  const { width, height } = pen.canvas;
  // The corners that turning leaves bare take the photo's own ground.
  pen.globalCompositeOperation = "destination-over";
  pen.drawImage(photo, 0, 0, width, height);
  if (isDark(pixels)) {
    pen.globalCompositeOperation = "difference";
    pen.fillStyle = "white";
    pen.fillRect(0, 0, width, height);
  }
  return pen.canvas;
};

// Each path would default to a CDN. A model that fails to load is reported only to errorHandler.
const startWorker = async (): Promise<Worker> => {
  const { createWorker, OEM } = await import("tesseract.js");
  return new Promise((resolve, reject) => {
    createWorker("eng", OEM.LSTM_ONLY, {
      workerPath: "/scan/worker.min.js",
      corePath: "/scan/tesseract-core-simd-lstm.wasm.js",
      langPath: "/scan",
      workerBlobURL: false,
      cacheMethod: "none",
      errorHandler: reject,
    }).then(resolve, reject);
  });
};

/** Tesseract, fetched from our own server when first needed. Its worker ends with each photo. */
export const recognizeWords = async (photoUri: string): Promise<Word[]> => {
  const photo = await prepare(photoUri);
  const worker = await startWorker();
  try {
    const { data } = await worker.recognize(photo, {}, { blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap((line) => line.words)
      .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
        text,
        x: x0,
        y: y0,
        width: x1 - x0,
        height: y1 - y0,
      }));
  } finally {
    await worker.terminate();
  }
};
