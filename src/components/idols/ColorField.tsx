import type { ReactElement } from "react";

import CheckIcon from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";

import { parseHexColor } from "../../domain/idol/idol";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import { IDOL_COLORS } from "../../theme/colors";
import { getPalette } from "../../theme/palette";
import { usePalette } from "../../theme/ThemeScope";
import { Field } from "../form/Field";
import { TextField } from "../form/TextField";
import type { FieldProps } from "../form/useForm";

const SWATCH_CELL_MIN_WIDTH = 44;

export function ColorField({ value, onChange, error }: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { scheme } = usePalette();
  const selectedHex = parseHexColor(value);
  const columnCount = useScreenSize().width - 24 >= 7 * SWATCH_CELL_MIN_WIDTH ? 7 : 5;
  return (
    <>
      <Field label={t("idol.color")}>
        <View className="-mx-1 flex-row flex-wrap">
          {IDOL_COLORS.map(({ name, hex }) => {
            const { outline, onPrimary } = getPalette(hex, scheme);
            const isSelected = hex === selectedHex;
            return (
              <Pressable
                key={hex}
                role="radio"
                aria-label={t(`idol.colors.${name}`)}
                aria-checked={isSelected}
                onPress={() => {
                  playHaptic("selection");
                  onChange(hex);
                }}
                className="items-center py-0.5 active:opacity-60"
                style={{ width: `${99.9 / columnCount}%` }}
              >
                <View
                  className="size-12 rounded-full border-2 p-0.5"
                  style={{ borderColor: isSelected ? outline : "transparent" }}
                >
                  <View
                    className="flex-1 items-center justify-center rounded-full border"
                    style={{ backgroundColor: hex, borderColor: outline }}
                  >
                    {isSelected && <CheckIcon size={20} color={onPrimary} />}
                  </View>
                </View>
              </Pressable>
            );
          })}
        </View>
      </Field>
      <TextField
        label={t("idol.hexColor")}
        value={value}
        onChange={onChange}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
