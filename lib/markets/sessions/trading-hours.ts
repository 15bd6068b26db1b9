import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Schemas } from '@/lib/api/api-types';

export type TradingHours = Schemas['TradingHours'];

export function isOpen(hours: TradingHours, now: Date): boolean {
  return Date.parse(hours.opensAt) <= now.getTime() && now.getTime() < Date.parse(hours.closesAt);
}

/** Returns the session that is open, or else the next one. sessions are earliest first. */
export function findCurrentOrNext<Hours extends TradingHours>(
  sessions: Hours[],
  now: Date,
): Hours | undefined {
  return sessions.find(({ closesAt }) => Date.parse(closesAt) > now.getTime());
}

/** Returns where instant falls in the device's current day, clamped from 0 to 100. */
export function getDayPercent(instant: number, now: Date): number {
  const dayStart = startOfDay(now).getTime();
  const dayLength = addDays(dayStart, 1).getTime() - dayStart;
  return Math.min(Math.max(((instant - dayStart) / dayLength) * 100, 0), 100);
}
