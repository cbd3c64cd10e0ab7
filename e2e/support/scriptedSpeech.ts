import type { Page } from "@playwright/test";

type Browser = { availability?: string; local?: boolean };

/** Replaces the browser's recogniser with one that hears what the test says. Call it before `goto`. */
export const scriptSpeech = (page: Page, { availability = "available", local = true }: Browser) =>
  page.addInitScript(`
    const speech = (window.speech = { availability: "${availability}", starts: [], run: null });
    class Scripted {
      results = [];
      start() {
        speech.starts.push({ lang: this.lang, processLocally: this.processLocally });
        setTimeout(() => ((speech.run = this), this.onstart()));
      }
      stop() { this.abort(); }
      abort() {
        if (speech.run === this) speech.run = null;
        setTimeout(() => this.onend());
      }
      hear(transcript, isFinal) {
        const done = this.results.filter((result) => result.isFinal);
        this.results = [...done, Object.assign([{ transcript }], { isFinal })];
        this.onresult({ resultIndex: done.length, results: this.results });
      }
      fallSilent() {
        this.onerror({ error: "no-speech" });
        this.abort();
      }
    }
    if (${local}) {
      Scripted.prototype.processLocally = false;
      Scripted.available = async ({ processLocally }) => processLocally ? speech.availability : "available";
      Scripted.install = async () => Boolean((speech.availability = "available"));
    }
    window.SpeechRecognition = window.webkitSpeechRecognition = Scripted;
  `);

export const microphone = (page: Page) => page.getByRole("switch", { name: "Microphone" });

export const whenListening = (page: Page) =>
  page.waitForFunction(() => (window as unknown as { speech }).speech.run !== null);

/** Says the first word, then all of it; `final` is the recogniser's own full stop. */
export const say = async (page: Page, words: string, final = true) => {
  await whenListening(page);
  const [first, all] = [words.split(" ")[0], words].map((text) => JSON.stringify(text));
  await page.evaluate(`speech.run.hear(${first}, false), speech.run.hear(${all}, ${final})`);
};
