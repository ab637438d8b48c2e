import type { ReactElement } from "react";

import type { MerchItem } from "../../domain/merch/merchItem";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { Badge } from "../common/Badge";
import { Countdown } from "../common/Countdown";

export function ArrivalCountdown({ item }: { item: MerchItem }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const color = useReferenceData().getIdol(item.idolId)?.color;
  if (item.expectedDate !== null && item.expectedDate < today)
    return <Badge variant="warning" label={t("merch.late")} />;
  return <Countdown date={item.expectedDate} color={color} />;
}
