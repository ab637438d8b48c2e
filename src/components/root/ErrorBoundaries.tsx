import { type ReactElement, type ReactNode, useEffect } from "react";

import { useNavigation } from "@react-navigation/native";
import { useQueryErrorResetBoundary } from "@tanstack/react-query";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { View } from "react-native";

import { AppError, isStorageFullError } from "../../domain/errors";
import { resolveLanguage } from "../../domain/settings/settings";
import { LanguageContext } from "../../hooks/useLanguage";
import { useSystemScheme } from "../../hooks/useSystemScheme";
import { useTranslation } from "../../hooks/useTranslation";
import { describeError } from "../../i18n/describeError";
import type { DeviceServices } from "../../platform/deviceServices";
import { ThemeScope } from "../../theme/ThemeScope";
import { EmptyState } from "../common/EmptyState";
import { StackScreen, TabScreen } from "../common/Screen";

function ErrorState({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlertIcon}
      title={t("errors.loadTitle")}
      message={
        error instanceof AppError || isStorageFullError(error)
          ? describeError(t, error)
          : t("errors.loadMessage")
      }
      actionLabel={t("common.retry")}
      onAction={resetErrorBoundary}
    />
  );
}

/** Settings may be unreadable here, so the language and appearance are the system's. */
function AppErrorScreen({
  device,
  ...props
}: FallbackProps & { device: DeviceServices }): ReactElement {
  const language = resolveLanguage("system", device.getLanguageCodes());
  useEffect(() => device.hideSplashScreen(), [device]);
  return (
    <LanguageContext value={language}>
      <ThemeScope scheme={useSystemScheme()}>
        <View className="flex-1 justify-center bg-background">
          <ErrorState {...props} />
        </View>
      </ThemeScope>
    </LanguageContext>
  );
}

/** Catches a failed start. Retry starts again, and nothing is ever cleared to recover. */
export function AppErrorBoundary({
  device,
  children,
}: {
  device: DeviceServices;
  children: ReactNode;
}): ReactElement {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      onReset={reset}
      fallbackRender={(props) => <AppErrorScreen device={device} {...props} />}
    >
      {children}
    </ErrorBoundary>
  );
}

function ScreenError(props: FallbackProps): ReactElement {
  const isTab = useNavigation().getState()?.type === "tab";
  const Screen = isTab ? TabScreen : StackScreen;
  return (
    <Screen title="">
      <ErrorState {...props} />
    </Screen>
  );
}

/** Catches a screen's failed read or render, and leaves the other screens usable. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary onReset={reset} FallbackComponent={ScreenError}>
      {children}
    </ErrorBoundary>
  );
}
