import type { ReactElement } from "react";

import BellIcon from "lucide-react-native/icons/bell";
import CoinsIcon from "lucide-react-native/icons/coins";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import LanguagesIcon from "lucide-react-native/icons/languages";
import PiggyBankIcon from "lucide-react-native/icons/piggy-bank";
import SunMoonIcon from "lucide-react-native/icons/sun-moon";
import TagsIcon from "lucide-react-native/icons/tags";
import { View } from "react-native";

import { APPEARANCES, LANGUAGE_SETTINGS } from "../../domain/settings/settings";
import { useShareExpensesCsv } from "../../hooks/expenses";
import { useSaveAppearance, useSaveLanguage } from "../../hooks/settings";
import { useFormatters } from "../../hooks/useFormatters";
import { useGuardedTask } from "../../hooks/useGuardedTask";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useServices } from "../../hooks/useServices";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { useStackNavigation } from "../../navigation/routes";
import { BackupCard } from "../backup/BackupCard";
import { CardList } from "../common/Card";
import { TabScreen } from "../common/Screen";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { GroupLabel } from "../common/SectionHeader";
import { Text } from "../common/Text";
import { ChoiceSettingRow, SettingRow } from "./SettingRow";

function MoneySettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatters();
  const { settings, currency, categories } = useReferenceData();
  const { runTask, isRunning } = useGuardedTask();
  const shareExpensesCsv = useShareExpensesCsv();
  const decimals =
    currency.decimals === 0
      ? t("settings.noDecimals")
      : t("settings.decimalCount", { count: currency.decimals });
  return (
    <CardList>
      <SettingRow
        icon={CoinsIcon}
        title={t("settings.currency")}
        value={joinDetails(currency.symbol, decimals)}
        onPress={() => navigation.navigate("CurrencyForm")}
      />
      <SettingRow
        icon={PiggyBankIcon}
        title={t("settings.budget")}
        value={
          settings.monthlyBudget === null
            ? t("settings.notSet")
            : formatMoney(settings.monthlyBudget)
        }
        onPress={() => navigation.navigate("BudgetForm")}
      />
      <SettingRow
        icon={TagsIcon}
        title={t("category.title")}
        value={t("category.activeCount", {
          total: categories.filter(({ archived }) => !archived).length,
        })}
        onPress={() => navigation.navigate("CategoryManager")}
      />
      <SettingRow
        icon={FileSpreadsheetIcon}
        title={t("settings.exportCsv")}
        value={isRunning ? t("settings.preparing") : undefined}
        onPress={() => runTask(shareExpensesCsv)}
      />
    </CardList>
  );
}

function AppSettings(): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { settings } = useReferenceData();
  const { permission, requestPermission } = useNotificationPermission();
  const saveAppearance = useSaveAppearance();
  const saveLanguage = useSaveLanguage();
  return (
    <CardList>
      <SettingRow
        icon={BellIcon}
        title={t("settings.notifications")}
        value={permission && t(`settings.permissions.${permission}`)}
        onPress={permission === "askable" ? requestPermission : openSystemSettings}
      />
      <ChoiceSettingRow
        icon={SunMoonIcon}
        title={t("settings.appearance")}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={settings.appearance}
        onSave={saveAppearance}
      />
      <ChoiceSettingRow
        icon={LanguagesIcon}
        title={t("settings.language")}
        options={LANGUAGE_SETTINGS.map((value) => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={settings.language}
        onSave={saveLanguage}
      />
    </CardList>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <TabScreen title={t("tabs.Settings")}>
      <ScreenScrollView>
        <View className="px-4">
          <BackupCard />
          <GroupLabel title={t("settings.money")} />
          <MoneySettings />
          <GroupLabel title={t("settings.app")} />
          <AppSettings />
          <Text variant="small" tone="muted" className="pt-5 text-center">
            {t("settings.about", { version: appVersion })}
          </Text>
        </View>
      </ScreenScrollView>
    </TabScreen>
  );
}
