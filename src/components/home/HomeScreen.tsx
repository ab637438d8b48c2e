import { type ReactElement, useState } from "react";

import SearchIcon from "lucide-react-native/icons/search";
import { View } from "react-native";

import { useHomeSummary } from "../../hooks/records";
import { useBackupFlow } from "../../hooks/useBackupFlow";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { useStackNavigation } from "../../navigation/routes";
import { BackupSheet } from "../backup/BackupSheet";
import { AddButton } from "../common/AddButton";
import { IconButton } from "../common/IconButton";
import { LoadingState } from "../common/LoadingState";
import { RECORD_ICONS } from "../common/recordIcons";
import { TabScreen } from "../common/Screen";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { AddRecordSheet } from "../records/AddRecordSheet";
import { BackupReminder, DraftReminder } from "./HomeReminders";
import {
  AnniversarySection,
  DiarySection,
  RecentMerchSection,
  SpendingSection,
  TicketSection,
} from "./HomeSections";
import { MainIdolBanner } from "./MainIdolBanner";
import { WelcomeCard } from "./WelcomeCard";

const ADD_SHEET_KINDS = [
  "expense",
  "merch",
  "bulkMerch",
  "diaryEntry",
  "anniversary",
  "idol",
] as const;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { mainIdol } = useReferenceData();
  const summary = useHomeSummary();
  const backupFlow = useBackupFlow();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const isFirstUse = !mainIdol && (summary?.isEmpty ?? true);

  const actions = (
    <>
      <IconButton
        variant="outlined"
        icon={SearchIcon}
        label={t("common.search")}
        onPress={() => navigation.navigate("Search")}
      />
      <IconButton
        variant="outlined"
        icon={RECORD_ICONS.diaryEntry}
        label={t("records.plural.diaryEntry")}
        onPress={() => navigation.navigate("Diary")}
      />
    </>
  );

  return (
    <TabScreen
      title={isFirstUse ? t("common.appName") : formatDate(today, "day")}
      actions={!isFirstUse && actions}
    >
      <ScreenScrollView>
        <View className="gap-3 px-4">
          {mainIdol ? <MainIdolBanner idol={mainIdol} /> : <WelcomeCard backupFlow={backupFlow} />}
          {summary?.draft && <DraftReminder draft={summary.draft} />}
          {summary?.isBackupDue && <BackupReminder onExport={backupFlow.startExport} />}
          {summary === undefined ? (
            <LoadingState />
          ) : (
            <>
              <TicketSection summary={summary} />
              <AnniversarySection summary={summary} />
              <SpendingSection summary={summary} />
              <RecentMerchSection summary={summary} />
              <DiarySection summary={summary} />
            </>
          )}
        </View>
      </ScreenScrollView>
      {!isFirstUse && <AddButton label={t("common.add")} onPress={() => setIsAddSheetOpen(true)} />}
      <AddRecordSheet
        isVisible={isAddSheetOpen}
        title={t("home.addTitle")}
        kinds={ADD_SHEET_KINDS}
        onClose={() => setIsAddSheetOpen(false)}
      />
      <BackupSheet flow={backupFlow} />
    </TabScreen>
  );
}
