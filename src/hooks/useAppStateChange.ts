import { useEffect, useEffectEvent } from "react";

import type { AppStateStatus } from "react-native";
import { AppState } from "react-native";

export function useAppStateChange(listener: (state: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", handleChange);
    return () => subscription.remove();
  }, []);
}
