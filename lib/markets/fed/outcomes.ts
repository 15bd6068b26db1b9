import { t } from '@lingui/core/macro';

import type { Schemas } from '@/lib/api/api-types';
import { formatNumber, formatPercent } from '@/lib/format/numbers';

export type FedSnapshot = Schemas['FedSnapshot'];

const RATE_STEP_BASIS_POINTS = 25;

export interface Outcome {
  label: string;
  probability: number;
  ranges: FedSnapshot['ranges'];
}

/** The ranges in the direction of `sign`, or the nearest one at 0% if the snapshot has none. */
function listRanges(snapshot: FedSnapshot, sign: number): FedSnapshot['ranges'] {
  const ranges = snapshot.ranges.filter((range) => Math.sign(range.changeBasisPoints) === sign);
  if (ranges.length > 0) {
    return ranges;
  }
  const changeBasisPoints = sign * RATE_STEP_BASIS_POINTS;
  const shiftRate = (rate: string) => (Number(rate) + changeBasisPoints / 100).toFixed(2);
  const targetLow = shiftRate(snapshot.targetLow);
  const targetHigh = shiftRate(snapshot.targetHigh);
  // The Fed does not set a target below zero.
  return Number(targetLow) < 0
    ? []
    : [{ changeBasisPoints, targetLow, targetHigh, probability: '0' }];
}

/** Hold, cut and hike, most likely first. */
export function listOutcomes(snapshot: FedSnapshot): [Outcome, Outcome, Outcome] {
  const createOutcome = (label: string, probability: string, sign: number): Outcome => ({
    label,
    probability: Number(probability),
    ranges: listRanges(snapshot, sign),
  });
  const outcomes: [Outcome, Outcome, Outcome] = [
    createOutcome(t`Mantener`, snapshot.probHold, 0),
    createOutcome(t`Recortar`, snapshot.probCut, -1),
    createOutcome(t`Subir`, snapshot.probHike, 1),
  ];
  return outcomes.sort((first, second) => second.probability - first.probability);
}

/** "3.50–3.75" */
export function formatTargetRange(range: Pick<FedSnapshot, 'targetLow' | 'targetHigh'>): string {
  return `${formatNumber(range.targetLow, 2)}–${formatNumber(range.targetHigh, 2)}`;
}

/** Keeps every decimal that the server sends, so that the shown values sum to 100. */
export function formatProbability(probability: number | string): string {
  return formatPercent(probability, 0, 2);
}
