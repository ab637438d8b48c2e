import type { ReactElement, ReactNode } from "react";

import { Pressable, ScrollView, View } from "react-native";

import { getYear } from "../../domain/date/localDate";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { useStackNavigation } from "../../navigation/routes";
import type { HomeSummary } from "../../queries/homeSummary";
import { AnniversaryRow } from "../anniversaries/AnniversaryRow";
import { Card, CardList } from "../common/Card";
import { SectionHeader } from "../common/SectionHeader";
import { Text } from "../common/Text";
import { DiaryEntryCard } from "../diary/DiaryEntryCard";
import { DiaryEntryRow } from "../diary/DiaryEntryRow";
import { TicketRow } from "../diary/TicketRow";
import { BudgetBar } from "../expenses/BudgetBar";
import { ChangeBadge } from "../expenses/ChangeBadge";
import { MerchTile } from "../merch/MerchTile";
import { FirstRecordPrompt } from "../records/FirstRecordState";

type SectionProps = { summary: HomeSummary };

export function TicketSection({ summary: { unsettledTickets } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  if (unsettledTickets.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t("home.tickets")} />
      <CardList>
        {unsettledTickets.map((entry) => (
          <TicketRow key={entry.id} entry={entry} />
        ))}
      </CardList>
    </View>
  );
}

export function AnniversarySection({
  summary: { anniversaries, hasAnniversaries },
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (!hasAnniversaries) return <FirstRecordPrompt kind="anniversary" />;
  return (
    <View>
      <SectionHeader
        title={t("common.comingUp")}
        actionLabel={t("common.seeAll")}
        onAction={() => navigation.navigate("AnniversaryList")}
      />
      {anniversaries.length === 0 ? (
        <FirstRecordPrompt kind="anniversary" title={t("home.nothingComingUp")} />
      ) : (
        <CardList>
          {anniversaries.map((anniversary) => (
            <AnniversaryRow key={anniversary.id} anniversary={anniversary} />
          ))}
        </CardList>
      )}
    </View>
  );
}

export function SpendingSection({ summary: { spending } }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatters();
  const { monthlyBudget } = useReferenceData().settings;
  const openOverview = (): void => navigation.navigate("Tabs", { screen: "Expenses" });
  if (spending.total === 0 && monthlyBudget === null)
    return <FirstRecordPrompt kind="expense" title={t("home.nothingSpent")} />;
  return (
    <View>
      <SectionHeader
        title={t("home.spending")}
        actionLabel={t("home.details")}
        onAction={openOverview}
      />
      <Pressable role="button" onPress={openOverview} className="active:opacity-70">
        <Card className="gap-2 p-4">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="figure" isNumeric fitLength={12}>
              {formatMoney(spending.total)}
            </Text>
            <ChangeBadge summary={spending} />
          </View>
          {monthlyBudget !== null && <BudgetBar total={spending.total} budget={monthlyBudget} />}
        </Card>
      </Pressable>
    </View>
  );
}

export function RecentMerchSection({ summary: { recentMerch } }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (recentMerch.length === 0) return <FirstRecordPrompt kind="merch" />;
  return (
    <View>
      <SectionHeader
        title={t("home.recentMerch")}
        actionLabel={t("common.seeAll")}
        onAction={() => navigation.navigate("Tabs", { screen: "Merch" })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2.5 px-4"
      >
        {recentMerch.map((item) => (
          <View key={item.id} className="w-[106px]">
            <MerchTile item={item} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

export function DiarySection({
  summary: { nextPlan, latestEntry, entryOnThisDay },
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const year = getYear(useToday());
  if (nextPlan === null && latestEntry === null) return <FirstRecordPrompt kind="diaryEntry" />;
  return (
    <View>
      <SectionHeader
        title={t("records.plural.diaryEntry")}
        actionLabel={t("common.seeAll")}
        onAction={() => navigation.navigate("Diary")}
      />
      <View className="gap-3">
        {nextPlan && (
          <Card>
            <DiaryEntryRow entry={nextPlan} />
          </Card>
        )}
        {latestEntry && latestEntry.id !== entryOnThisDay?.id && (
          <DiaryEntryCard entry={latestEntry} />
        )}
        {entryOnThisDay && (
          <View>
            <SectionHeader
              title={t("home.onThisDay", { count: year - getYear(entryOnThisDay.date) })}
            />
            <DiaryEntryCard entry={entryOnThisDay} />
          </View>
        )}
      </View>
    </View>
  );
}
