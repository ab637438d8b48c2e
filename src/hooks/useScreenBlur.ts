import { useContext, useEffect, useEffectEvent } from "react";

import { NavigationContext } from "@react-navigation/native";

/** Calls `listener` when another screen covers this one, as after a tap on a notification. */
export function useScreenBlur(listener: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(listener);
  useEffect(() => navigation?.addListener("blur", () => handleBlur()), [navigation]);
}
