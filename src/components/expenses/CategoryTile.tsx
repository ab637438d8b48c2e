import type { ReactElement } from "react";

import type { Category } from "../../domain/category/category";
import { getCategoryColor } from "../../theme/colors";
import { IconTile } from "../common/Icon";
import { CATEGORY_ICONS } from "../common/recordIcons";

export function CategoryTile({
  category,
}: {
  category: Pick<Category, "icon" | "sortOrder">;
}): ReactElement {
  return <IconTile icon={CATEGORY_ICONS[category.icon]} color={getCategoryColor(category)} />;
}
