import { LOCALES } from "../voice/locales";
import {
  HYPOTHESES,
  type Recogniser,
  REFUSED_BY_ERROR,
  type SpeechEvent,
} from "../voice/recogniser";

// expo-speech-recognition never sets `processLocally`, so the browser build does without it.

type Wish = { langs: string[]; processLocally: true };

type Run = {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  maxAlternatives: number;
  processLocally?: boolean;
  onstart(): void;
  onspeechstart(): void;
  onend(): void;
  onerror(event: { error: string }): void;
  onresult(event: { results: SpeechRecognitionResultList }): void;
  start(): void;
  stop(): void;
  abort(): void;
};

type Engine = {
  new (): Run;
  available?(wish: Wish): Promise<string>;
  install(wish: Wish): Promise<boolean>;
};

let tell: (event: SpeechEvent) => void = () => {};
let current: Run | undefined;

const start = (Recognition: Engine, lang: string): void => {
  const run = new Recognition();
  const report = (event: SpeechEvent): void => (run === current ? tell(event) : undefined);
  // Every event repeats all of the run's results.
  let finals = 0;
  current = Object.assign(run, {
    lang,
    processLocally: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: HYPOTHESES,
    onstart: () => report({ type: "start" }),
    onspeechstart: () => report({ type: "speech" }),
    onend: () => {
      if (run !== current) return;
      current = undefined;
      tell({ type: "end" });
    },
    onerror: ({ error }) => report({ type: "error", refusal: REFUSED_BY_ERROR[error] }),
    onresult: ({ results }) => {
      const interim: string[] = [];
      for (const result of Array.from(results).slice(finals)) {
        const texts = Array.from(result, ({ transcript }) => transcript);
        if (result.isFinal) {
          finals += 1;
          report({ type: "text", texts, final: true });
        } else interim.push(texts[0] ?? "");
      }
      if (interim.length > 0) report({ type: "text", texts: [interim.join("")], final: false });
    },
  } satisfies Partial<Run>);
  run.start();
};

export const recogniser: Recogniser = {
  microphone: async (ask) => {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    if (state === "granted") return "granted";
    if (state === "denied" || !ask) return "permission";
    // A page asks for the microphone by opening it.
    return navigator.mediaDevices.getUserMedia({ audio: true }).then(
      (stream) => {
        stream.getTracks().forEach((track) => track.stop());
        return "granted";
      },
      ({ name }: DOMException) =>
        name === "NotFoundError" || name === "NotReadableError" ? "noMicrophone" : "permission",
    );
  },
  modelFor: async (language) => {
    const Recognition = (globalThis as unknown as { SpeechRecognition?: Engine }).SpeechRecognition;
    if (!Recognition?.available || !("processLocally" in new Recognition()))
      return { state: "notOnThisDevice" };
    const wish: Wish = { langs: [LOCALES[language]], processLocally: true };
    const availability = await Recognition.available(wish);
    if (availability === "available")
      return { state: "ready", start: () => start(Recognition, LOCALES[language]) };
    if (availability !== "downloadable" && availability !== "downloading")
      // A browser that can process any language locally can process English.
      return { state: language === "en" ? "notOnThisDevice" : "notInThisLanguage" };
    return {
      state: "notDownloaded",
      download: async () => {
        if (await Recognition.install(wish)) return true;
        throw new Error("The browser did not install the language");
      },
    };
  },
  stop: () => current?.stop(),
  // Like a phone, it answers every abort with an end.
  abort: () => (current ? current.abort() : tell({ type: "end" })),
  subscribe: (listener) => {
    tell = listener;
  },
  finalEndsTranscript: true,
};
