import type { ReactElement } from "react";

import { useFormatters } from "../../hooks/useFormatters";
import { Text } from "./Text";

export function RowAmount({ amount }: { amount: number }): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <Text weight="semibold" isNumeric fitLength={11} maxFontSizeMultiplier={1.4}>
      {formatMoney(amount)}
    </Text>
  );
}
