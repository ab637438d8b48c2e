import { useEffect, useEffectEvent } from "react";

import { Platform, View } from "react-native";

export function FakeModal({ visible = true, onDismiss, children }) {
  const notifyDismissed = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (visible && Platform.OS === "ios") return () => notifyDismissed();
  }, [visible]);
  return visible ? <View testID="modal">{children}</View> : null;
}
