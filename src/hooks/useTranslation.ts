import type { TFunction } from "i18next";

import { i18n } from "../i18n/i18n";
import { useLanguage } from "./useLanguage";

const TRANSLATIONS = { en: { t: i18n.getFixedT("en") }, ja: { t: i18n.getFixedT("ja") } };

/** Costs one context read. react-i18next's hook copies the i18next instance for each list row. */
export function useTranslation(): { t: TFunction } {
  return TRANSLATIONS[useLanguage()];
}
