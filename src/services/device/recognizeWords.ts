import { recognizeText } from "expo-mlkit-ocr";
import type { Word } from "../../rules/scan/lines";

/** Apple's Vision on iOS, and ML Kit's bundled model on Android. */
export const recognizeWords = async (photoUri: string): Promise<Word[]> =>
  (await recognizeText(photoUri)).blocks
    .flatMap((block) => block.lines)
    .flatMap((line) => line.elements)
    .map(({ text, boundingBox }) => ({ text, ...boundingBox }));
