import { saveCategory, setCategoryArchived } from "../actions/categoryActions";
import {
  dismissBackupReminder,
  saveAppearance,
  saveCurrency,
  saveLanguage,
  saveMonthlyBudget,
} from "../actions/settingsActions";
import { type BoundAction, useAction } from "./useAction";

export function useSaveCurrency(): BoundAction<typeof saveCurrency> {
  return useAction(saveCurrency);
}

export function useSaveMonthlyBudget(): BoundAction<typeof saveMonthlyBudget> {
  return useAction(saveMonthlyBudget);
}

export function useSaveAppearance(): BoundAction<typeof saveAppearance> {
  return useAction(saveAppearance);
}

export function useSaveLanguage(): BoundAction<typeof saveLanguage> {
  return useAction(saveLanguage);
}

export function useDismissBackupReminder(): BoundAction<typeof dismissBackupReminder> {
  return useAction(dismissBackupReminder);
}

export function useSaveCategory(): BoundAction<typeof saveCategory> {
  return useAction(saveCategory);
}

export function useSetCategoryArchived(): BoundAction<typeof setCategoryArchived> {
  return useAction(setCategoryArchived);
}
