/** Havana's clocks change at midnight, so some of its days have no 00:00. */
export const TIME_ZONES = ["Asia/Tokyo", "America/Havana"];

export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}

/** `localTime` has no offset, and is read in the current time zone. */
export function setNow(localTime: string) {
  jest.setSystemTime(new Date(localTime));
}
