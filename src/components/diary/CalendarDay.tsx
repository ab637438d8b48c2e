import type { ReactElement } from "react";

import { Pressable, View } from "react-native";

import type { CalendarEvent } from "../../domain/calendar/calendarEvent";
import { getDateParts, type LocalDate } from "../../domain/date/localDate";
import { useFormatters } from "../../hooks/useFormatters";
import { useReferenceData } from "../../hooks/useReferenceData";
import { useToday } from "../../hooks/useToday";
import { useTranslation } from "../../hooks/useTranslation";
import { joinDetails } from "../../i18n/joinDetails";
import { PHOTO_SCRIM } from "../../theme/colors";
import { getPalette } from "../../theme/palette";
import { usePalette } from "../../theme/ThemeScope";
import { PhotoImage } from "../common/PhotoImage";
import { Text } from "../common/Text";

const MAX_DOT_COUNT = 3;

type CalendarDayProps = {
  date: LocalDate;
  events: CalendarEvent[];
  isSelected: boolean;
  onPress: () => void;
};

export function CalendarDay({ date, events, isSelected, onPress }: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getIdol } = useReferenceData();
  const { scheme, muted } = usePalette();
  const isToday = date === useToday();
  const photoEvent = events.find(
    (event) => event.kind === "entry" && event.entry.photoPaths.length > 0,
  );
  const photoPath = photoEvent?.kind === "entry" ? photoEvent.entry.photoPaths[0] : undefined;
  const dotEvents = events.filter((event) => event !== photoEvent).slice(0, MAX_DOT_COUNT);
  const restingClassName = isToday ? "border-transparent bg-fill" : "border-transparent";
  const plainTone = isSelected ? "accent" : "text";

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatDate(date, "longMonthDay"),
        isToday && t("common.today"),
        events.length > 0 && t("diary.recordCount", { count: events.length }),
      )}
      onPress={onPress}
      className="flex-1 p-px active:opacity-60"
    >
      <View
        className={`min-h-[52px] items-center gap-1 overflow-hidden rounded-input border-2 pt-1 ${isSelected ? "border-accent bg-tint" : restingClassName}`}
      >
        {photoPath && <PhotoImage path={photoPath} />}
        <View
          className="min-w-6 items-center rounded-full px-0.5"
          style={photoPath ? { backgroundColor: PHOTO_SCRIM } : undefined}
        >
          <Text
            weight={isToday || isSelected ? "bold" : "medium"}
            tone={photoPath ? "onPhoto" : plainTone}
            isNumeric
            maxFontSizeMultiplier={1.4}
          >
            {getDateParts(date).day}
          </Text>
        </View>
        <View className="flex-row gap-0.5">
          {dotEvents.map(({ key, idolId }) => {
            const { primary, outline } = getPalette(getIdol(idolId)?.color ?? muted, scheme);
            return (
              <View
                key={key}
                className="size-[7px] rounded-full border"
                style={{ backgroundColor: primary, borderColor: photoPath ? "#FFFFFF" : outline }}
              />
            );
          })}
        </View>
      </View>
    </Pressable>
  );
}
