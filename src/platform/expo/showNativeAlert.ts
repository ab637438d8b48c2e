import { Alert } from "react-native";

import type { AlertRequest } from "../deviceServices";

export function showNativeAlert<Value>({
  title,
  message,
  cancelLabel,
  buttons,
}: AlertRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(null) },
        ...buttons.map(({ label, value, isDestructive }) => ({
          text: label,
          style: isDestructive ? ("destructive" as const) : ("default" as const),
          onPress: () => resolve(value),
        })),
      ],
      // Android ignores its back button unless the alert is cancelable.
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
}
