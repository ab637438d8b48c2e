import type { ReactElement } from "react";

import PackageCheckIcon from "lucide-react-native/icons/package-check";

import { MERCH_CATEGORY_ID } from "../../domain/category/category";
import type { MerchItem } from "../../domain/merch/merchItem";
import { useMarkMerchItemOwned } from "../../hooks/merch";
import { useGuardedTask } from "../../hooks/useGuardedTask";
import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import { type StackRoutes, useStackNavigation } from "../../navigation/routes";
import { Button } from "../common/Button";
import { RECORD_ICONS } from "../common/recordIcons";

/** Makes a pre-ordered or Wanted item Owned in one tap, and offers the expense for a Wanted one. */
export function MerchStatusButton({ item }: { item: MerchItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showAlert, playHaptic } = useServices();
  const { runTask, isRunning } = useGuardedTask();
  const markOwned = useMarkMerchItemOwned();
  const isWanted = item.status === "wanted";

  async function makeOwned(): Promise<void> {
    await markOwned(item.id);
    playHaptic("success");
    if (!isWanted) return;
    const isAccepted = await showAlert({
      title: t("expense.offerTitle"),
      message: t("merch.offerMessage", { name: item.name }),
      cancelLabel: t("common.notNow"),
      buttons: [{ label: t("expense.offerAccept"), value: true }],
    });
    if (isAccepted) navigation.navigate("ExpenseForm", getMerchExpenseParams(item));
  }

  return (
    <Button
      icon={isWanted ? RECORD_ICONS.merch : PackageCheckIcon}
      label={t(isWanted ? "merch.bought" : "merch.arrived")}
      isBusy={isRunning}
      onPress={() => runTask(makeOwned)}
    />
  );
}

/** Returns the params that open the expense form filled in from `item`, and linked to it. */
export function getMerchExpenseParams(item: MerchItem): StackRoutes["ExpenseForm"] {
  return {
    merchItemId: item.id,
    amount: item.price ?? undefined,
    idolId: item.idolId,
    categoryId: MERCH_CATEGORY_ID,
    date: item.purchaseDate ?? undefined,
    notes: item.name,
  };
}
