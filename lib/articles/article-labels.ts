import { t } from '@lingui/core/macro';

import type { AnalysisKind, ArticleCategory, ArticlePreview } from './article';

export function getCategoryLabels(): Record<ArticleCategory, string> {
  return {
    markets: t`Mercados`,
    fed: t`Fed`,
    puerto_rico: t`Puerto Rico`,
    crypto: t`Cripto`,
    gold_forex: t`Oro/Forex`,
    politics: t`Política`,
  };
}

export function getAnalysisLabels(): Record<AnalysisKind, string> {
  return { premarket: t`Pre-Market`, close: t`Cierre`, technical: t`Técnico` };
}

/** "Fed" for news and "Técnico · XAUUSD" for an analysis. An unknown value gets a general label. */
export function getTopicLabel({ kind, category, symbols }: ArticlePreview): string {
  const analysisLabels: Partial<Record<string, string>> = getAnalysisLabels();
  const categoryLabels: Partial<Record<string, string>> = getCategoryLabels();
  const label = analysisLabels[kind] ?? categoryLabels[category] ?? t`Noticias`;
  return kind === 'technical' && symbols[0] ? `${label} · ${symbols[0]}` : label;
}

export function getReadingTimeLabel({ readingMinutes }: ArticlePreview): string {
  return t`${readingMinutes} min de lectura`;
}
