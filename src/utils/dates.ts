import { DATE_FORMAT } from '@chalkweek/contract/calendar';
import moment from 'moment';

/** Calendar days and clock times travel as text, so that no zone can shift them. */
export const WIRE_FORMATS = { date: DATE_FORMAT, time: 'HH:mm' } as const;

/** The school's date, wherever the device is. */
export function todayIn(timeZone: string, now = new Date()) {
  const there = now.toLocaleDateString('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return moment.utc(there, 'MM/DD/YYYY').format(WIRE_FORMATS.date);
}

/** "4 Jan 2027, 07:30", on the device's clock. */
export const formatInstant = (instant: string | number) =>
  moment(instant).format('D MMM YYYY, HH:mm');
