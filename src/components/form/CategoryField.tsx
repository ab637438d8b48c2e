import { memo, type ReactElement, useState } from "react";

import { Pressable, View } from "react-native";

import { useReferenceData } from "../../hooks/useReferenceData";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import { Text } from "../common/Text";
import { CategoryTile } from "../expenses/CategoryTile";
import { Field } from "./Field";
import type { FieldProps } from "./useForm";

/** Offers the active categories, and an archived one only to the expense that already has it. */
export const CategoryField = memo(function CategoryField({
  value,
  onChange,
}: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { categories } = useReferenceData();
  const { width, fontScale } = useScreenSize();
  const [initialId] = useState(value);
  const columnCount = width / fontScale >= 360 ? 5 : 3;
  return (
    <Field label={t("expense.category")}>
      <View className="-m-[3px] flex-row flex-wrap">
        {categories
          .filter(({ id, archived }) => !archived || id === initialId)
          .map((category) => {
            const isSelected = category.id === value;
            return (
              <Pressable
                key={category.id}
                role="radio"
                aria-checked={isSelected}
                onPress={() => {
                  playHaptic("selection");
                  onChange(category.id);
                }}
                className="p-[3px] active:opacity-60"
                style={{ width: `${100 / columnCount}%` }}
              >
                <View
                  className={`grow items-center gap-1 rounded-card border px-0.5 py-2.5 ${isSelected ? "border-accent bg-tint" : "border-line bg-surface"}`}
                >
                  <CategoryTile category={category} />
                  <Text
                    variant="caption"
                    tone={isSelected ? "accent" : "text"}
                    numberOfLines={2}
                    className="max-w-full text-center"
                  >
                    {category.name}
                  </Text>
                </View>
              </Pressable>
            );
          })}
      </View>
    </Field>
  );
});
