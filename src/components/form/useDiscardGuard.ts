import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useGuardedTask } from "../../hooks/useGuardedTask";
import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import type { FormExit } from "./useForm";
import type { FormDraft } from "./useFormDraft";

type GuardState = {
  isDirty: boolean;
  isSubmitting: boolean;
  isExiting: boolean;
  draft: FormDraft;
  exit: (navigate: FormExit) => void;
};

/** Asks before a form with changes is left by any route: its button, a swipe or Android's back. */
export function useDiscardGuard({
  isDirty,
  isSubmitting,
  isExiting,
  draft,
  exit,
}: GuardState): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showAlert } = useServices();
  const { runTask } = useGuardedTask();

  function confirmDiscard(): Promise<boolean | null> {
    return showAlert({
      title: t("form.discardTitle"),
      message: t("form.discardMessage"),
      cancelLabel: t("form.keepEditing"),
      buttons: [{ label: t("form.discard"), value: true, isDestructive: true }],
    });
  }

  usePreventRemove(!isExiting && (isDirty || isSubmitting || draft.isStored), ({ data }) => {
    if (isSubmitting) return;
    runTask(async () => {
      if (isDirty && !(await confirmDiscard())) return;
      await draft.discard();
      exit(() => navigation.dispatch(data.action));
    });
  });
}
