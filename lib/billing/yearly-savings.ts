import type { BillingPlan } from '@/lib/services/billing/billing-service';

const MONTHS_PER_YEAR = 12;
const MICROS_PER_UNIT = 1_000_000;

/** Whole percent saved against 12 monthly payments, rounded down. Zero when nothing is saved. */
export function calculateYearlySavingsPercent(plans: BillingPlan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  const yearlyPlan = plans.find(({ id }) => id === 'yearly');
  if (!monthlyPlan?.price || !yearlyPlan) return 0;

  // Integers keep an exact 25% from being rounded down to 24%.
  const monthlyTotal = Math.round(monthlyPlan.price * MICROS_PER_UNIT) * MONTHS_PER_YEAR;
  const savings = monthlyTotal - Math.round(yearlyPlan.price * MICROS_PER_UNIT);
  return Math.max(0, Math.floor((savings * 100) / monthlyTotal));
}
