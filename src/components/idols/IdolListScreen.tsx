import type { ReactElement } from "react";

import { ALL_IDOLS } from "../../domain/idol/idolFilter";
import { useRecords } from "../../hooks/records";
import { useTranslation } from "../../hooks/useTranslation";
import { useStackNavigation } from "../../navigation/routes";
import { AddButton } from "../common/AddButton";
import { PagedList } from "../common/PagedList";
import { TabScreen } from "../common/Screen";
import { FirstRecordState } from "../records/FirstRecordState";
import { IdolCard } from "./IdolCard";

export function IdolListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const idols = useRecords("idol", ALL_IDOLS);
  return (
    <TabScreen title={t("tabs.Idols")}>
      <PagedList
        {...idols}
        numColumns={2}
        keyExtractor={(item) => item.record.id}
        renderItem={({ item }) => (item.kind === "idol" ? <IdolCard idol={item.record} /> : null)}
        contentContainerStyle={{ paddingHorizontal: 10 }}
        ListEmptyComponent={<FirstRecordState kind="idol" />}
      />
      <AddButton
        label={t("records.add.idol")}
        onPress={() => navigation.navigate("IdolForm", {})}
      />
    </TabScreen>
  );
}
