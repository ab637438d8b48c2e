// Hermes has no Intl.PluralRules, without which i18next would write "2th".
import "intl-pluralrules";

import { createInstance } from "i18next";

import { en } from "./locales/en/resources";
import { ja } from "./locales/ja/resources";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});
