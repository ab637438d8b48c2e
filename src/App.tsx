import { type ReactElement, type ReactNode, useState } from "react";

import { QueryClientProvider } from "@tanstack/react-query";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppErrorBoundary } from "./components/root/ErrorBoundaries";
import { SettingsProvider } from "./components/root/SettingsProvider";
import { createQueryClient } from "./hooks/queryClient";
import { ServicesContext } from "./hooks/useServices";
import { useStartup } from "./hooks/useStartup";
import { RootNavigator } from "./navigation/RootNavigator";
import type { DeviceServices } from "./platform/deviceServices";
import "../global.css";

import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

function StartedApp({ device }: { device: DeviceServices }): ReactNode {
  const services = useStartup(device);
  if (services === undefined) return null;
  return (
    <ServicesContext value={services}>
      <SettingsProvider>
        <RootNavigator />
      </SettingsProvider>
    </ServicesContext>
  );
}

export function App({ services }: { services: DeviceServices }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <AppErrorBoundary device={services}>
              <StartedApp device={services} />
            </AppErrorBoundary>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
