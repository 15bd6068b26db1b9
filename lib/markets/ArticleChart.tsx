// PENDING(markets)
export function ArticleChart(_props: { symbol: string; levels: { label: string; kind: string; price: string; upperPrice?: string | null }[] }): React.ReactNode {
  return null;
}
