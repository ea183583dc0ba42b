import * as field from '@lost-pet/common/fields';
import zones from '@vvo/tzdb/raw-time-zones.json';

const byLabel = (a, b) => a.label.localeCompare(b.label);

export const spellZone = (timeZone) => timeZone.replaceAll('_', ' ');

export const countryOptions = [
  ...new Map(zones.map((zone) => [zone.countryCode, zone.countryName])).set('XK', 'Kosovo'),
]
  .filter(([code]) => field.country.safeParse(code).success)
  .map(([value, label]) => ({ value, label }))
  .sort(byLabel);

export const zoneOptions = zones
  .map((zone) => ({
    value: zone.name,
    label: spellZone(zone.name),
    detail: [zone.countryName, ...zone.mainCities].join(', '),
  }))
  .concat({ value: 'UTC', label: 'UTC' })
  .sort(byLabel);
