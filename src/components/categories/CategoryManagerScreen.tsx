import type { ReactElement } from "react";

import { View } from "react-native";

import type { Category } from "../../domain/category/category";
import { useSetCategoryArchived } from "../../hooks/settings";
import { useGuardedTask } from "../../hooks/useGuardedTask";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useTranslation } from "../../hooks/useTranslation";
import { type StackScreenProps, useStackNavigation } from "../../navigation/routes";
import { AddButton } from "../common/AddButton";
import { LinkButton } from "../common/Button";
import { CardList } from "../common/Card";
import { Row } from "../common/Row";
import { StackScreen } from "../common/Screen";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { GroupLabel } from "../common/SectionHeader";
import { Text } from "../common/Text";
import { CategoryTile } from "../expenses/CategoryTile";

function CategoryRow({ category }: { category: Category }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { runTask } = useGuardedTask();
  const setArchived = useSetCategoryArchived();
  const { id, name, archived } = category;
  const actionLabel = t(archived ? "category.unarchive" : "category.archive");
  return (
    <View className="flex-row items-center pr-3.5">
      <View className="flex-1">
        <Row
          title={name}
          leading={<CategoryTile category={category} />}
          onPress={() => navigation.navigate("CategoryForm", { id })}
        />
      </View>
      <LinkButton
        label={actionLabel}
        accessibilityLabel={`${actionLabel}: ${name}`}
        onPress={() => runTask(() => setArchived(id, !archived))}
      />
    </View>
  );
}

function CategoryGroup({
  title,
  hint,
  categories,
}: {
  title: string;
  hint: string;
  categories: Category[];
}): ReactElement {
  return (
    <View className="px-4">
      <GroupLabel title={title} />
      {categories.length > 0 && (
        <CardList>
          {categories.map((category) => (
            <CategoryRow key={category.id} category={category} />
          ))}
        </CardList>
      )}
      <Text variant="small" tone="muted" className={categories.length > 0 ? "pt-2" : ""}>
        {hint}
      </Text>
    </View>
  );
}

export function CategoryManagerScreen({
  navigation,
}: StackScreenProps<"CategoryManager">): ReactElement {
  const { t } = useTranslation();
  const { categories } = useReferenceData();
  return (
    <StackScreen title={t("category.title")}>
      <ScreenScrollView>
        <CategoryGroup
          title={t("category.active")}
          hint={t("category.activeHint")}
          categories={categories.filter(({ archived }) => !archived)}
        />
        <CategoryGroup
          title={t("category.archived")}
          hint={t("category.archivedHint")}
          categories={categories.filter(({ archived }) => archived)}
        />
      </ScreenScrollView>
      <AddButton
        label={t("category.add")}
        onPress={() => navigation.navigate("CategoryForm", {})}
      />
    </StackScreen>
  );
}
