import { formatLocalDate } from "@/domain/localDate";

import { useClockValue } from "./useClockValue";

/** The local date as YYYY-MM-DD. It follows midnight and changes of the clock or time zone. */
export function useToday(): string {
  return useClockValue(formatLocalDate);
}
