// PENDING(articles)
export function useArticlesSync(): void {}
