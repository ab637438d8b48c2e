import type { ReactElement } from "react";

import type { LucideIcon } from "lucide-react-native";
import XIcon from "lucide-react-native/icons/x";
import { Keyboard, Pressable, View } from "react-native";

import { useTranslation } from "../../hooks/useTranslation";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Field, getFrameClassName } from "./Field";

type PickerFieldProps = {
  label: string;
  /** Null while nothing is chosen. */
  text: string | null;
  placeholder: string;
  icon: LucideIcon;
  hint?: string;
  error?: string;
  onPress: () => void;
  /** Makes the field optional. */
  onClear?: () => void;
};

/** A field that opens a picker in place of the keyboard. */
export function PickerField({
  label,
  text,
  placeholder,
  icon,
  hint,
  error,
  onPress,
  onClear,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const canClear = onClear !== undefined && text !== null;
  return (
    <Field label={label} hint={hint} error={error}>
      <View className={getFrameClassName(error)}>
        <Pressable
          role="button"
          aria-label={`${label}: ${text ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          className={`min-h-[46px] flex-1 flex-row items-center gap-2 py-2 pl-3.5 active:opacity-60 ${canClear ? "" : "pr-3.5"}`}
        >
          <Text tone={text === null ? "muted" : "text"} className="flex-1">
            {text ?? placeholder}
          </Text>
          {!canClear && <Icon icon={icon} tone="muted" />}
        </Pressable>
        {canClear && (
          <IconButton icon={XIcon} label={t("form.clearField", { label })} onPress={onClear} />
        )}
      </View>
    </Field>
  );
}
