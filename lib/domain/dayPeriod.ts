export type DayPeriod = 'morning' | 'midday' | 'evening' | 'night';

/** Returns the period that contains the local hour of `date`. */
export function getDayPeriod(date: Date): DayPeriod {
  const hour = date.getHours();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 11) return 'morning';
  if (hour < 17) return 'midday';
  return 'evening';
}
