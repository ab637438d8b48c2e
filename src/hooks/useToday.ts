import { createContext, useEffect, useState } from "react";

import { type LocalDate, toLocalDate } from "../domain/date/localDate";
import { useAppStateChange } from "./useAppStateChange";
import { useRequiredContext } from "./useRequiredContext";

const MINUTE_MS = 60_000;

export const TodayContext = createContext<LocalDate | null>(null);

/** Feeds `TodayContext`. Checking on each full minute catches midnight and time-zone changes. */
export function useCurrentDate(): LocalDate {
  const [today, setToday] = useState(() => toLocalDate(new Date()));
  useAppStateChange(() => setToday(toLocalDate(new Date())));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function checkDate(): void {
      setToday(toLocalDate(new Date()));
      timer = setTimeout(checkDate, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    checkDate();
    return () => clearTimeout(timer);
  }, []);
  return today;
}

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, "TodayContext");
}
