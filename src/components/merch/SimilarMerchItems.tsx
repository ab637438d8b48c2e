import { type ReactNode, useDeferredValue } from "react";

import { useSimilarMerchItems } from "../../hooks/merch";
import { useTranslation } from "../../hooks/useTranslation";
import { CardList } from "../common/Card";
import { Field } from "../form/Field";
import { MerchRow } from "./MerchRow";

/** Lists what is already owned or pre-ordered under a similar name, to prevent buying it twice. */
export function SimilarMerchItems({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const items = useSimilarMerchItems(useDeferredValue(name));
  if (items.length === 0) return null;
  return (
    <Field label={t("merch.similarItems")}>
      <CardList>
        {items.map((item) => (
          <MerchRow key={item.id} item={item} isPressable={false} />
        ))}
      </CardList>
    </Field>
  );
}
