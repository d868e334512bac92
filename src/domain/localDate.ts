import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** The calendar date of `date` in the device's time zone, as YYYY-MM-DD. */
export function formatLocalDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

/** The `dayCount` local dates that end with `lastDate`, in ascending order. */
export function listLocalDates(lastDate: string, dayCount: number): string[] {
  const lastDay = parseISO(lastDate);
  return Array.from({ length: dayCount }, (_, index) =>
    formatLocalDate(addDays(lastDay, index + 1 - dayCount)),
  );
}
