import { type ReactElement, type ReactNode, useEffect } from "react";

import { StatusBar } from "expo-status-bar";

import { resolveLanguage } from "../../domain/settings/settings";
import { LanguageContext } from "../../hooks/useLanguage";
import {
  type IndexedReferenceData,
  ReferenceDataContext,
  useReferenceDataQuery,
} from "../../hooks/useReferenceData";
import { useServices } from "../../hooks/useServices";
import { useSystemScheme } from "../../hooks/useSystemScheme";
import { TodayContext, useCurrentDate } from "../../hooks/useToday";
import { i18n } from "../../i18n/i18n";
import { ThemeScope } from "../../theme/ThemeScope";

/** Provides the reference data, the date, the language and the theme, once they are known. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const data = useReferenceDataQuery();
  return data && <LoadedSettingsProvider data={data}>{children}</LoadedSettingsProvider>;
}

function LoadedSettingsProvider({
  data,
  children,
}: {
  data: IndexedReferenceData;
  children: ReactNode;
}): ReactElement {
  const { getLanguageCodes, setAppearance } = useServices();
  const today = useCurrentDate();
  const systemScheme = useSystemScheme();
  const { appearance, themeColor } = data.settings;
  const language = resolveLanguage(data.settings.language, getLanguageCodes());
  const scheme = appearance === "system" ? systemScheme : appearance;
  useEffect(() => {
    // Code outside React, such as Android's notification channel, translates with this language.
    i18n.changeLanguage(language);
  }, [language]);
  useEffect(
    () => setAppearance(appearance, scheme === "dark"),
    [setAppearance, appearance, scheme],
  );

  return (
    <ReferenceDataContext value={data}>
      <TodayContext value={today}>
        <LanguageContext value={language}>
          <ThemeScope color={themeColor} scheme={scheme}>
            <StatusBar style={scheme === "dark" ? "light" : "dark"} />
            {children}
          </ThemeScope>
        </LanguageContext>
      </TodayContext>
    </ReferenceDataContext>
  );
}
