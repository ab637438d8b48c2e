import type { ReactElement } from "react";

import type { MerchItem } from "../../domain/merch/merchItem";
import { useReferenceData } from "../../hooks/useReferenceData";
import { PhotoImage, TintedPlaceholder } from "../common/PhotoImage";
import { MERCH_ICONS } from "../common/recordIcons";

/** Fills its parent with the item's photo or, without one, its type's icon in its idol's colour. */
export function MerchPicture({
  item,
  iconSize,
}: {
  item: MerchItem;
  iconSize: number;
}): ReactElement {
  const color = useReferenceData().getIdol(item.idolId)?.color;
  return (
    <PhotoImage
      path={item.photoPath}
      placeholder={
        <TintedPlaceholder icon={MERCH_ICONS[item.type]} color={color} iconSize={iconSize} />
      }
    />
  );
}

/** Returns "×3", or null for a single item. */
export function formatQuantity({ quantity }: MerchItem): string | null {
  return quantity > 1 ? `×${quantity}` : null;
}
