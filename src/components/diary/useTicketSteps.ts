import { useState } from "react";

import { TICKETS_CATEGORY_ID } from "../../domain/category/category";
import type { LocalDate } from "../../domain/date/localDate";
import type { TicketStatus } from "../../domain/diary/diaryEntry";
import { useUpdateTicket } from "../../hooks/diary";
import { useGuardedTask } from "../../hooks/useGuardedTask";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import { useStackNavigation } from "../../navigation/routes";
import type { DiaryEntryDetail } from "../../queries/recordDetails";

type TicketSteps = {
  isBusy: boolean;
  markWon: () => void;
  markLost: () => void;
  /** Offers to record the linked Tickets expense. */
  markPaid: () => void;
  isDeadlinePickerOpen: boolean;
  openDeadlinePicker: () => void;
  /** Closes the picker; null leaves the deadline as it is. */
  chooseDeadline: (paymentDeadline: LocalDate | null) => void;
};

export function useTicketSteps({ entry, expenses }: DiaryEntryDetail): TicketSteps {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showAlert, playHaptic } = useServices();
  const { runTask, isRunning } = useGuardedTask();
  const { requestPermission } = useNotificationPermission();
  const updateTicket = useUpdateTicket();
  const [isDeadlinePickerOpen, setIsDeadlinePickerOpen] = useState(false);

  async function setStatus(ticketStatus: TicketStatus): Promise<void> {
    await updateTicket(entry.id, { ticketStatus });
    playHaptic("success");
  }

  async function offerExpense(): Promise<void> {
    const hasTicketExpense = expenses.some(({ categoryId }) => categoryId === TICKETS_CATEGORY_ID);
    const isAccepted = await showAlert({
      title: t("expense.offerTitle"),
      message: t(hasTicketExpense ? "ticket.offerAgainMessage" : "ticket.offerMessage"),
      cancelLabel: t("common.notNow"),
      buttons: [{ label: t("expense.offerAccept"), value: true }],
    });
    if (!isAccepted) return;
    navigation.navigate("ExpenseForm", {
      diaryEntryId: entry.id,
      idolId: entry.idolId,
      categoryId: TICKETS_CATEGORY_ID,
      notes: entry.title,
    });
  }

  return {
    isBusy: isRunning,
    markWon: () =>
      runTask(async () => {
        await setStatus("won");
        setIsDeadlinePickerOpen(entry.paymentDeadline === null);
      }),
    markLost: () => runTask(() => setStatus("lost")),
    markPaid: () =>
      runTask(async () => {
        await setStatus("paid");
        await offerExpense();
      }),
    isDeadlinePickerOpen,
    openDeadlinePicker: () => setIsDeadlinePickerOpen(true),
    chooseDeadline(paymentDeadline) {
      setIsDeadlinePickerOpen(false);
      if (paymentDeadline === null) return;
      runTask(async () => {
        await updateTicket(entry.id, { paymentDeadline });
        await requestPermission();
      });
    },
  };
}
