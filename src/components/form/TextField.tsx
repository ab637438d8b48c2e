import { type ReactElement, useState } from "react";

import { View } from "react-native";

import { Input, type InputProps } from "../common/Input";
import { Text } from "../common/Text";
import { Field, getFrameClassName } from "./Field";

type TextFieldProps = Omit<InputProps, "value"> & {
  label: string;
  /** A record's empty optional text is null. */
  value: string | null;
  error?: string;
  hint?: string;
  prefix?: string;
};

export function TextField({
  label,
  value,
  error,
  hint,
  prefix,
  multiline,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <View className={getFrameClassName(error, isFocused)}>
        {prefix && (
          <Text tone="muted" className="-mr-2.5 pl-3.5">
            {prefix}
          </Text>
        )}
        <Input
          aria-label={label}
          value={value ?? ""}
          multiline={multiline}
          // The form scrolls instead, so that the caret stays above the keyboard.
          scrollEnabled={multiline ? false : undefined}
          textAlignVertical={multiline ? "top" : "center"}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={`min-w-0 flex-1 px-3.5 py-3 ${multiline ? "min-h-28" : "min-h-[46px]"}`}
          {...props}
        />
      </View>
    </Field>
  );
}
