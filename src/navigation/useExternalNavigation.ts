import { useEffect, useEffectEvent } from "react";

import { type NavigationContainerRef, StackActions } from "@react-navigation/native";

import type { ReminderTarget } from "../domain/reminder/reminderPlan";
import { useTakeInterruptedPick } from "../hooks/drafts";
import { useServices } from "../hooks/useServices";
import { RECORD_FORM_ROUTES, type StackRoutes } from "./routes";

const REMINDER_ROUTES: Record<ReminderTarget["kind"], keyof StackRoutes> = {
  anniversary: "AnniversaryForm",
  plan: "DiaryEntry",
  ticketResult: "DiaryEntry",
  ticketPayment: "DiaryEntry",
  preorder: "MerchDetail",
};

/** Opens the record of a tapped notification, and the form whose photo pick was interrupted. */
export function useExternalNavigation(
  navigation: NavigationContainerRef<StackRoutes>,
  isReady: boolean,
): void {
  const { notifications } = useServices();
  const takeInterruptedPick = useTakeInterruptedPick();

  const resumeInterruptedPick = useEffectEvent(async () => {
    const pick = await takeInterruptedPick();
    if (pick === null) return;
    const { form, recordId } = pick.target;
    navigation.navigate(RECORD_FORM_ROUTES[form], {
      id: recordId ?? undefined,
      pendingUris: pick.uris,
    });
  });

  useEffect(() => {
    if (!isReady) return;
    resumeInterruptedPick().catch((error) => console.warn("resumeInterruptedPick failed", error));
    // Pushing, unlike navigating, never replaces the record of a form that is already open.
    return notifications.subscribeToTaps(({ kind, recordId }) =>
      navigation.dispatch(StackActions.push(REMINDER_ROUTES[kind], { id: recordId })),
    );
  }, [isReady, navigation, notifications]);
}
