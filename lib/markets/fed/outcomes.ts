import { t } from '@lingui/core/macro';

import type { Schemas } from '@/lib/api/api-types';
import { formatNumber, formatPercent } from '@/lib/format/numbers';

export type FedSnapshot = Schemas['FedSnapshot'];

export interface Outcome {
  label: string;
  probability: number;
  ranges: FedSnapshot['ranges'];
}

/** Hold, cut and hike, most likely first. */
export function listOutcomes(snapshot: FedSnapshot): [Outcome, Outcome, Outcome] {
  const createOutcome = (label: string, probability: string, sign: number): Outcome => ({
    label,
    probability: Number(probability),
    ranges: snapshot.ranges.filter((range) => Math.sign(range.changeBasisPoints) === sign),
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
