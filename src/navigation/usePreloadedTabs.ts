import { useEffect, useEffectEvent, useState } from "react";

import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";

const PRELOAD_INTERVAL_MS = 700;

/** Renders the other tabs one at a time after launch, so that a first visit is as quick as a later one. */
export function usePreloadedTabs({ state, navigation }: BottomTabBarProps): void {
  const [routeNames] = useState(state.routeNames.slice(1));
  const preloadTab = useEffectEvent((name: string) => {
    if (state.routeNames[state.index] !== name) navigation.preload(name);
  });
  useEffect(() => {
    const timers = routeNames.map((name, index) =>
      setTimeout(() => preloadTab(name), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [routeNames]);
}
