import { type ReactElement, useState } from "react";

import { Pressable, View } from "react-native";

import {
  addMonths,
  createLocalMonth,
  getMonth,
  getYear,
  type LocalMonth,
  MAX_DATE,
  MIN_DATE,
  MONTH_NUMBERS,
} from "../../domain/date/localDate";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { Button } from "./Button";
import { PeriodSwitcher, YearSwitcher } from "./PeriodSwitcher";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type MonthSwitcherProps = { month: LocalMonth; onChange: (month: LocalMonth) => void };

function MonthGrid({ month, onChange }: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const currentMonth = getMonth(useToday());
  const [year, setYear] = useState(getYear(month));
  return (
    <>
      <YearSwitcher year={year} onChange={setYear} />
      <View className="-m-1 flex-row flex-wrap">
        {MONTH_NUMBERS.map((number) => createLocalMonth(year, number)).map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-label={formatMonth(option, "monthWithYear")}
            aria-checked={option === month}
            onPress={() => onChange(option)}
            className="w-1/4 p-1 active:opacity-60"
          >
            <View
              className={`min-h-12 items-center justify-center rounded-input border ${option === month ? "border-accent bg-tint" : "border-transparent bg-fill"}`}
            >
              <Text weight="medium" tone={option === month ? "accent" : "text"}>
                {formatMonth(option, "shortMonth")}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
      <Button
        variant="secondary"
        label={t("common.thisMonth")}
        onPress={() => onChange(currentMonth)}
      />
    </>
  );
}

/** Steps between months; its title opens a sheet that jumps to any month. */
export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PeriodSwitcher
        title={formatMonth(month, "monthWithYear")}
        unit="month"
        canGoBack={month > getMonth(MIN_DATE)}
        canGoForward={month < getMonth(MAX_DATE)}
        onStep={(step) => onChange(addMonths(month, step))}
        onTitlePress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isVisible={isSheetOpen}
        title={t("common.chooseMonth")}
        onClose={() => setIsSheetOpen(false)}
      >
        <MonthGrid
          month={month}
          onChange={(chosenMonth) => {
            setIsSheetOpen(false);
            onChange(chosenMonth);
          }}
        />
      </Sheet>
    </>
  );
}
