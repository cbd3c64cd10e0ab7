import { type ReactNode, useEffect, useState } from "react";
import { i18n } from "../i18n";
import { loadWords } from "../i18n/loadWords";
import { setPageLanguage } from "../services/device/pageLanguage";
import type { Language } from "../validation/basics";

type Props = { language: Language; children: ReactNode };

const RETRY_MS = 2000;

/** Shows its children once they have words. On a change, the last language stays until the next is in. */
export const Words = ({ language, children }: Props): ReactNode => {
  const [ready, setReady] = useState(false);
  const [failures, setFailures] = useState(0);

  useEffect(() => {
    let wanted = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    loadWords(language).then(
      () => {
        if (!wanted) return;
        void i18n.changeLanguage(language);
        setPageLanguage(language);
        setReady(true);
      },
      // A browser fetches the file, and may be without a connection just now.
      () => (retry = setTimeout(() => setFailures(failures + 1), RETRY_MS)),
    );
    return () => {
      wanted = false;
      clearTimeout(retry);
    };
  }, [failures, language]);

  return ready && children;
};
