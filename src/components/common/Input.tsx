import { type ReactElement, useState } from "react";

import { TextInput, type TextInputProps } from "react-native";

import { useLanguage } from "../../hooks/useLanguage";
import { FONT_FAMILIES } from "../../theme/fonts";
import { usePalette } from "../../theme/ThemeScope";

export type InputProps = Omit<
  TextInputProps,
  "value" | "defaultValue" | "onChange" | "onChangeText" | "maxLength"
> & {
  value: string;
  onChange: (text: string) => void;
};

/**
 * The app's only text input. Writing to a native input, or limiting its length, breaks Japanese
 * composition. So it is uncontrolled, and remounts only when `value` is not what the user typed.
 */
export function Input({ value, onChange, style, ...props }: InputProps): ReactElement {
  const palette = usePalette();
  const language = useLanguage();
  const [state, setState] = useState({ mountCount: 0, initialText: value, typedText: value });
  if (value !== state.typedText) {
    setState({ mountCount: state.mountCount + 1, initialText: value, typedText: value });
  }
  return (
    <TextInput
      key={state.mountCount}
      defaultValue={state.initialText}
      onChangeText={(typedText) => {
        setState((current) => ({ ...current, typedText }));
        onChange(typedText);
      }}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      keyboardAppearance={palette.scheme}
      maxFontSizeMultiplier={2}
      style={[
        { fontFamily: FONT_FAMILIES[language].regular, fontSize: 16, color: palette.text },
        style,
      ]}
      {...props}
    />
  );
}
