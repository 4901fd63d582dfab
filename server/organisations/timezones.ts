import { append } from '@chalkweek/contract/collections';
import { isTimezone } from '@chalkweek/contract/schoolFile/rowChecks';
import moment from 'moment-timezone';

/** The app reads a zone with Intl and the server with moment, so both must know it. */
export const isUsableZone = (name: string) =>
  isTimezone(name) && moment.tz.zone(name) !== null;

/** Each zone with its countries, since people know those better than the zone's city. */
export function zonesWithCountries() {
  const regions = new Intl.DisplayNames('en', { type: 'region' });
  const countriesOf = new Map<string, string[]>();
  for (const code of moment.tz.countries()) {
    for (const zone of moment.tz.zonesForCountry(code))
      append(countriesOf, zone, regions.of(code) ?? code);
  }
  return Array.from(countriesOf, ([name, countries]) => ({ name, countries }));
}
