import { DATE_FORMAT } from '@chalkweek/contract/calendar';
import moment from 'moment-timezone';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** The date at the school, as YYYY-MM-DD, whatever the server's zone. */
export const schoolToday = (clock: Clock, school: { timezone: string }) =>
  moment.tz(clock.now(), school.timezone).format(DATE_FORMAT);

export const minutesFromNow = (clock: Clock, minutes: number) =>
  moment(clock.now()).add(minutes, 'minutes').toISOString();
