import { type ReactElement, useEffect, useState } from "react";

import { ActivityIndicator, View } from "react-native";

import { useTranslation } from "../../hooks/useTranslation";
import { usePalette } from "../../theme/ThemeScope";

const SPINNER_DELAY_MS = 400;

/** Blank at first, because most reads finish before a spinner could be noticed. */
export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="py-16">
      {isSlow && <ActivityIndicator aria-label={t("common.loading")} color={accent} />}
    </View>
  );
}
