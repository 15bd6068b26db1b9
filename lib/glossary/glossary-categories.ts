import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { GlossaryEntry } from './glossary-queries';

export type GlossaryCategory = GlossaryEntry['category'];

const LABELS_BY_CATEGORY: Record<GlossaryCategory, MessageDescriptor> = {
  macro: msg`Macro`,
  trading: msg`Mercados y órdenes`,
  risk: msg`Riesgo`,
  market_structure: msg`Análisis técnico`,
  smart_money: msg`Smart money`,
  crypto: msg`Cripto`,
  puerto_rico: msg`Puerto Rico`,
};

export const GLOSSARY_CATEGORIES = Object.keys(LABELS_BY_CATEGORY) as GlossaryCategory[];

/** A newer server may send a category that this version does not know. */
export function getCategoryLabel(category: GlossaryCategory): MessageDescriptor {
  return LABELS_BY_CATEGORY[category] ?? msg`Glosario`;
}
