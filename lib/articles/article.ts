import type { Schemas } from '@/lib/api/api-types';

export type ArticlePreview = Schemas['ArticlePreview'];
export type ArticleDetail = Schemas['ArticleDetail'];
export type ArticleCategory = Schemas['ArticleCategory'];
export type ArticleKind = Schemas['ArticleKind'];
export type AnalysisKind = Exclude<ArticleKind, 'news'>;

export interface ArticleFilter {
  category?: ArticleCategory;
  kind?: ArticleKind;
}

export function isReadable(article: ArticlePreview, hasPremiumAccess: boolean): boolean {
  return !article.isPremium || hasPremiumAccess;
}

export function matchesFilter(article: ArticlePreview, { category, kind }: ArticleFilter): boolean {
  return (!category || article.category === category) && (!kind || article.kind === kind);
}

/** Drops the protected fields, so that a cached body cannot outlive the reader's entitlement. */
export function lockArticle(article: ArticleDetail): ArticleDetail {
  return { ...article, isLocked: true, body: null, levels: [], sections: [] };
}

export function getPreview(article: ArticleDetail): ArticlePreview {
  const { body, levels, sections, isLocked, shareUrl, ...preview } = article;
  return preview;
}
