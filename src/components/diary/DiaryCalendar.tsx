import { type ReactElement, useState } from "react";

import { View } from "react-native";

import type { CalendarEvent } from "../../domain/calendar/calendarEvent";
import {
  getMonth,
  getMonthRange,
  type LocalDate,
  type LocalMonth,
  listCalendarWeeks,
} from "../../domain/date/localDate";
import { useCalendarEvents } from "../../hooks/diary";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { Card } from "../common/Card";
import { MonthSwitcher } from "../common/MonthSwitcher";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { Text } from "../common/Text";
import { CalendarDay } from "./CalendarDay";
import { DayAgenda } from "./DayAgenda";

export function DiaryCalendar(): ReactElement {
  const { formatDate } = useFormatters();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const month = getMonth(selectedDate);
  const events = useCalendarEvents(month);
  const weeks = listCalendarWeeks(month);
  const listEventsOn = (date: LocalDate): CalendarEvent[] =>
    events?.filter((event) => event.date === date) ?? [];

  function selectMonth(newMonth: LocalMonth): void {
    setSelectedDate(newMonth === getMonth(today) ? today : getMonthRange(newMonth).start);
  }

  return (
    <ScreenScrollView>
      <View className="px-4 pt-1">
        <Card className="p-1 pb-2">
          <MonthSwitcher month={month} onChange={selectMonth} />
          <View aria-hidden className="flex-row pb-1">
            {weeks[0]?.map((date) => (
              <Text
                key={date}
                variant="small"
                tone="muted"
                maxFontSizeMultiplier={1.4}
                className="flex-1 text-center"
              >
                {formatDate(date, "weekday").slice(0, 1)}
              </Text>
            ))}
          </View>
          {weeks.map((week) => (
            <View key={week[0]} className="flex-row">
              {week.map((date) =>
                getMonth(date) === month ? (
                  <CalendarDay
                    key={date}
                    date={date}
                    events={listEventsOn(date)}
                    isSelected={date === selectedDate}
                    onPress={() => setSelectedDate(date)}
                  />
                ) : (
                  <View key={date} className="flex-1 p-px" />
                ),
              )}
            </View>
          ))}
        </Card>
        <DayAgenda date={selectedDate} events={listEventsOn(selectedDate)} />
      </View>
    </ScreenScrollView>
  );
}
