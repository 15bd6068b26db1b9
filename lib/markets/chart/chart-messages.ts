// Messages between the app and the server's chart page (server/src/garita/static/chart).
import * as v from 'valibot';

import type { Schemas } from '@/lib/api/api-types';

export type ChartLevel = Schemas['ChartLevel'];

const pageMessageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('ready') }),
    v.object({ type: v.literal('timeframeChanged'), timeframe: v.string() }),
    v.object({ type: v.literal('openEvent'), eventId: v.pipe(v.string(), v.uuid()) }),
  ]),
);

/** Returns null for a message that this version of the app does not know. */
export function parsePageMessage(data: string): v.InferOutput<typeof pageMessageSchema> | null {
  const result = v.safeParse(pageMessageSchema, data);
  return result.success ? result.output : null;
}

/** The page is public, so levels, which may be premium, reach it only by message. */
export function serializeLevelsMessage(levels: ChartLevel[]): string {
  return JSON.stringify({ type: 'setLevels', levels });
}

export function serializeTimeframeMessage(timeframe: string): string {
  return JSON.stringify({ type: 'setTimeframe', timeframe });
}
