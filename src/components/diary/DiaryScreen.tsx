import { type ReactElement, useState } from "react";

import SearchIcon from "lucide-react-native/icons/search";
import { View } from "react-native";

import { useTranslation } from "../../hooks/useTranslation";
import type { StackScreenProps } from "../../navigation/routes";
import { IconButton } from "../common/IconButton";
import { StackScreen } from "../common/Screen";
import { SegmentedControl } from "../common/SegmentedControl";
import { DiaryCalendar } from "./DiaryCalendar";
import { DiaryTimeline } from "./DiaryTimeline";

const VIEWS = ["timeline", "calendar"] as const;

export function DiaryScreen({ navigation }: StackScreenProps<"Diary">): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("timeline");
  return (
    <StackScreen
      title={t("records.plural.diaryEntry")}
      actions={
        <IconButton
          icon={SearchIcon}
          label={t("common.search")}
          onPress={() => navigation.navigate("Search")}
        />
      }
    >
      <View className="px-4 pb-2">
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`diary.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === "timeline" ? <DiaryTimeline /> : <DiaryCalendar />}
    </StackScreen>
  );
}
