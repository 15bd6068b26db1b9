import { buildFreeEntitlement } from '@/lib/billing/testing/billing-fixtures';
import { createErrorReply, FakeServer } from '@/lib/testing/fake-server';

import { type ArticleDetail, getPreview, lockArticle, matchesFilter } from '../article';

const PAGE_SIZE = 20;

let articleCount = 0;

export function buildArticle(fields: Partial<ArticleDetail> = {}): ArticleDetail {
  articleCount += 1;
  return {
    id: `article-${articleCount}`,
    slug: `articulo-${articleCount}`,
    title: `Artículo ${articleCount}`,
    summary: 'La onza se mantiene cerca de su máximo.',
    category: 'gold_forex',
    kind: 'news',
    authorRole: 'Mesa de análisis',
    isPremium: false,
    symbols: [],
    readingMinutes: 4,
    publishedAt: '2027-01-13T12:05:00Z',
    version: 1,
    coverImageUrl: null,
    coverThumbnailUrl: null,
    shareUrl: `https://garita.test/articulos/articulo-${articleCount}`,
    isLocked: false,
    body: '<p>El metal cotiza en un rango estrecho.</p>',
    levels: [],
    sections: [],
    ...fields,
  };
}

/** Serves articles, the entitlement and bookmarks from fields that a test may change. */
export class FakeArticleServer extends FakeServer {
  entitlement = buildFreeEntitlement();
  bookmarks: ArticleDetail[] = [];

  constructor(public articles: ArticleDetail[] = []) {
    super();
    this.on('get', '/articles', ({ query }) => {
      const matches = this.articles.filter((article) => matchesFilter(article, query));
      const startIndex = Number(query.cursor ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      return {
        items: matches.slice(startIndex, endIndex).map(getPreview),
        nextCursor: endIndex < matches.length ? String(endIndex) : null,
      };
    });
    this.on('get', '/articles/{id}', ({ path }) => {
      const article = this.getArticle(path.id);
      return article.isPremium && this.entitlement.tier === 'free' ? lockArticle(article) : article;
    });
    this.on('get', '/me/entitlement', () => this.entitlement);
    this.on('get', '/me/bookmarks', () => ({
      items: this.bookmarks.map(getPreview),
      nextCursor: null,
    }));
    this.on('put', '/me/bookmarks/{articleId}', ({ path }) => {
      this.bookmarks.unshift(this.getArticle(path.articleId));
      return undefined;
    });
    this.on('delete', '/me/bookmarks/{articleId}', ({ path }) => {
      this.bookmarks = this.bookmarks.filter(({ id }) => id !== path.articleId);
      return undefined;
    });
  }

  private getArticle(id: string | undefined): ArticleDetail {
    const article = this.articles.find((candidate) => candidate.id === id);
    if (!article) throw createErrorReply(404, 'article_not_found', 'No disponible.');
    return article;
  }
}

export function buildArticles(count: number, fields: Partial<ArticleDetail> = {}): ArticleDetail[] {
  return Array.from({ length: count }, () => buildArticle(fields));
}
