import { bearingBetween, metresBetween } from '@lost-pet/common/geo';
import { lightFormat } from 'date-fns/lightFormat';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

const COMPASS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const today = () => lightFormat(Date.now(), 'yyyy-MM-dd');

/** For a YYYY-MM-DD date or an ISO time. */
export const spellDate = (day) => format(parseISO(day), 'EEE d MMM yyyy');

export const spellTime = (at) => lightFormat(at, 'HH:mm');

export function spellDay(at) {
  if (isToday(at)) return 'Today';
  return isYesterday(at) ? 'Yesterday' : spellDate(at);
}

export const spellMoment = (at) => `${spellDay(at)}, ${spellTime(at)}`;

export const spellDistance = (metres) =>
  Math.round(metres) < 1000
    ? `${Math.round(metres)} m`
    : `${Number((metres / 1000).toFixed(metres < 100_000 ? 2 : 0))} km`;

export function spellDuration(seconds) {
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function spellStopwatch(ms) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const [hours, ...rest] = [seconds / 3600, (seconds / 60) % 60, seconds % 60].map(Math.floor);
  return [...(hours ? [hours] : []), ...rest.map((part) => String(part).padStart(2, '0'))].join(
    ':',
  );
}

export const spellWay = (from, to) =>
  `${spellDistance(metresBetween(from, to))} ${COMPASS[Math.round(bearingBetween(from, to) / 45) % 8]} of you`;

export const spellCredit = (cents) => (cents / 100).toFixed(2);

export const spellKind = ({ species, breed }) =>
  [species === 'other' ? 'Pet' : capitalised(species), breed].filter(Boolean).join(' · ');

export function spellReach({ kind, reachedCount }) {
  if (kind === 'lost') return `Alert reached ${counted(reachedCount, 'neighbour')}`;
  return `Alert reached ${reachedCount} ${reachedCount === 1 ? 'walker or partner' : 'walkers and partners'}`;
}
