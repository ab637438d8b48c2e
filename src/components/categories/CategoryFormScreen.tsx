import { type ReactElement, useState } from "react";

import { Pressable, View } from "react-native";

import {
  CATEGORY_ICON_KEYS,
  type CategoryIconKey,
  type CategoryInput,
  categoryInputSchema,
} from "../../domain/category/category";
import { useSaveCategory } from "../../hooks/settings";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import type { StackScreenProps } from "../../navigation/routes";
import { getCategoryColor } from "../../theme/colors";
import { Icon, IconTile } from "../common/Icon";
import { CATEGORY_ICONS } from "../common/recordIcons";
import { Field } from "../form/Field";
import { FormScreen } from "../form/FormScreen";
import { TextField } from "../form/TextField";
import { type FieldProps, useForm } from "../form/useForm";

function IconField({ value, onChange }: FieldProps<CategoryIconKey>): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t("category.icon")}>
      <View className="-m-1 flex-row flex-wrap">
        {CATEGORY_ICON_KEYS.map((key) => (
          <Pressable
            key={key}
            role="radio"
            aria-label={t(`category.icons.${key}`)}
            aria-checked={key === value}
            onPress={() => onChange(key)}
            className="w-[16.6%] p-1 active:opacity-60"
          >
            <View
              className={`aspect-square items-center justify-center rounded-input border ${key === value ? "border-accent bg-tint" : "border-line bg-surface"}`}
            >
              <Icon
                icon={CATEGORY_ICONS[key]}
                size={22}
                tone={key === value ? "accent" : "muted"}
              />
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}

export function CategoryFormScreen({
  route,
  navigation,
}: StackScreenProps<"CategoryForm">): ReactElement {
  const { t } = useTranslation();
  const { categories } = useReferenceData();
  const saveCategory = useSaveCategory();
  const category = categories.find(({ id }) => id === route.params.id);
  const [sortOrder] = useState(category?.sortOrder ?? categories.length);
  const form = useForm<CategoryInput, CategoryInput>({
    initialValues: { name: category?.name ?? "", icon: category?.icon ?? "heart" },
    schema: categoryInputSchema,
    errorFields: { duplicateCategoryName: "name" },
    async save(input) {
      await saveCategory(category?.id ?? null, input);
      return navigation.goBack;
    },
  });
  return (
    <FormScreen title={t(category ? "category.editTitle" : "category.newTitle")} form={form}>
      <View className="items-center">
        <IconTile
          icon={CATEGORY_ICONS[form.values.icon]}
          color={getCategoryColor({ sortOrder })}
          size={80}
        />
      </View>
      <TextField {...form.getFieldProps("name")} label={t("common.name")} />
      <IconField {...form.getFieldProps("icon")} />
    </FormScreen>
  );
}
