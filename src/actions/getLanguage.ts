import { type Language, resolveLanguage } from "../domain/settings/settings";
import { getStoredSettings } from "../repositories/settingsRepository";
import type { AppServices } from "./appServices";

export async function getLanguage(services: AppServices): Promise<Language> {
  const settings = await getStoredSettings(services.database);
  return resolveLanguage(settings.language, services.getLanguageCodes());
}
