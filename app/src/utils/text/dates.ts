import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

export const formatDate = (moment: string): string => format(parseISO(moment), 'd MMM yyyy');

export function formatMoment(moment: string): string {
  const date = parseISO(moment);
  if (isToday(date)) return format(date, "'Today' HH:mm");
  return format(date, isThisYear(date) ? 'd MMM, HH:mm' : 'd MMM yyyy');
}

/** A day is `yyyy-MM-dd` on the device's own calendar. */
export const dayOf = (moment: Date | string): string => format(new Date(moment), 'yyyy-MM-dd');
export const startOf = (day: string): Date => parseISO(day);
export const endOf = (day: string): string => endOfDay(parseISO(day)).toISOString();
