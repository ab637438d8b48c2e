import type { Category } from "../domain/category/category";

/** The member colours that the idol form offers, by translation key. */
export const IDOL_COLORS = [
  { name: "red", hex: "#E5484D" },
  { name: "pink", hex: "#E86A9E" },
  { name: "lightPink", hex: "#F7A8C4" },
  { name: "orange", hex: "#F2762E" },
  { name: "yellow", hex: "#F5B301" },
  { name: "lime", hex: "#9BCB3C" },
  { name: "green", hex: "#2FB37C" },
  { name: "mint", hex: "#35C4C9" },
  { name: "lightBlue", hex: "#7CC4F5" },
  { name: "blue", hex: "#3A7BD5" },
  { name: "purple", hex: "#8E5BD8" },
  { name: "lavender", hex: "#C3A6EE" },
  { name: "white", hex: "#FFFFFF" },
  { name: "black", hex: "#1C1917" },
] as const;

const CATEGORY_COLORS = [
  "#6366F1",
  "#EC4899",
  "#0D9488",
  "#D97706",
  "#8A817C",
  "#0EA5E9",
  "#65A30D",
  "#A855F7",
  "#EF4444",
  "#CA8A04",
  "#06B6D4",
  "#B45374",
] as const;

/** `sortOrder` never changes, so a category keeps its colour across months and filters. */
export function getCategoryColor({ sortOrder }: Pick<Category, "sortOrder">): string {
  return CATEGORY_COLORS[sortOrder % CATEGORY_COLORS.length] ?? CATEGORY_COLORS[0];
}

/** Behind white text or icons on a photo. It keeps a contrast of 4.5 on a white photo. */
export const PHOTO_SCRIM = "rgba(12, 10, 9, 0.62)";
