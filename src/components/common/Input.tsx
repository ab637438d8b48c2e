import { type ReactElement, useState } from "react";

import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";

import { useLanguage } from "../../hooks/useLanguage";
import { useScreenSize } from "../../hooks/useScreenSize";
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
  const { fontScale } = useScreenSize();
  const textStyle = StyleSheet.flatten([
    { fontFamily: FONT_FAMILIES[language].regular, fontSize: 16, color: palette.text },
    style,
  ]);
  const styleKey = JSON.stringify([textStyle, fontScale]);
  const [state, setState] = useState({
    mountCount: 0,
    defaultText: value,
    typedText: value,
    styleKey,
  });
  if (value !== state.typedText) {
    setState({ mountCount: state.mountCount + 1, defaultText: value, typedText: value, styleKey });
  } else if (styleKey !== state.styleKey) {
    // A native input shows defaultValue again whenever its text style changes.
    setState({ ...state, defaultText: value, styleKey });
  }
  return (
    <TextInput
      key={state.mountCount}
      defaultValue={state.defaultText}
      onChangeText={(typedText) => {
        setState((current) => ({ ...current, typedText }));
        onChange(typedText);
      }}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      // Android would paint the selection opaque in this colour.
      selectionColor={Platform.OS === "ios" ? palette.accent : undefined}
      keyboardAppearance={palette.scheme}
      maxFontSizeMultiplier={2}
      style={textStyle}
      {...props}
    />
  );
}
