import { createContext, useContext, useLayoutEffect } from "react";

import type { Language } from "../domain/settings/settings";
import { i18n } from "../i18n/i18n";

/** A context is cheaper than `useTranslation` for `Text`, which needs only the language. */
export const LanguageContext = createContext<Language>("en");

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

/** Switches the translations to `language` before the next paint. */
export function useAppliedLanguage(language: Language): void {
  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [language]);
}
