import moment from 'moment-timezone';

/** Tells the real time until it is set or advanced, and then stands still. */
export function testClock() {
  let stopped: Date | undefined;
  const now = () => stopped ?? new Date();
  return {
    now,
    set(instant: string) {
      stopped = new Date(instant);
    },
    release() {
      stopped = undefined;
    },
    advance(duration: moment.DurationInputObject) {
      stopped = moment.utc(now()).add(duration).toDate();
    },
  };
}
