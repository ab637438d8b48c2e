import { z } from "zod";

import { createRequiredTextSchema } from "../text/text";
import { idSchema } from "../validation";

export const CATEGORY_ICON_KEYS = [
  "ticket",
  "bag",
  "train",
  "disc",
  "ellipsis",
  "plane",
  "hotel",
  "food",
  "cafe",
  "gift",
  "heart",
  "star",
  "music",
  "video",
  "book",
  "camera",
  "shirt",
  "beauty",
  "letter",
  "phone",
  "flower",
  "fanClub",
  "game",
  "cake",
] as const;

export type CategoryIconKey = (typeof CATEGORY_ICON_KEYS)[number];

export const categoryInputSchema = z.object({
  name: createRequiredTextSchema(20),
  icon: z.enum(CATEGORY_ICON_KEYS),
});

export const categorySchema = categoryInputSchema.extend({
  id: idSchema,
  archived: z.boolean(),
  sortOrder: z.int().min(0),
});

export type CategoryInput = z.infer<typeof categoryInputSchema>;
export type Category = z.infer<typeof categorySchema>;

/** Fixed ids identify Tickets and Merch after a rename and after a restore. */
export const TICKETS_CATEGORY_ID = "00000000-0000-4000-8000-000000000001";
export const MERCH_CATEGORY_ID = "00000000-0000-4000-8000-000000000002";

export const DEFAULT_CATEGORIES = [
  { id: TICKETS_CATEGORY_ID, nameKey: "tickets", icon: "ticket" },
  { id: MERCH_CATEGORY_ID, nameKey: "merch", icon: "bag" },
  { id: "00000000-0000-4000-8000-000000000003", nameKey: "travel", icon: "train" },
  { id: "00000000-0000-4000-8000-000000000004", nameKey: "media", icon: "disc" },
  { id: "00000000-0000-4000-8000-000000000005", nameKey: "other", icon: "ellipsis" },
] as const;

/** Returns `preferredId` while that category is active, and otherwise the first active id. */
export function selectActiveCategoryId(categories: Category[], preferredId: string | null): string {
  const active = categories.filter((category) => !category.archived);
  const category = active.find(({ id }) => id === preferredId) ?? active[0];
  if (category === undefined) {
    throw new Error(`none of the ${categories.length} categories is active`);
  }
  return category.id;
}
