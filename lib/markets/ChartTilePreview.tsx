// PENDING(markets)
export function ChartTilePreview(): React.ReactNode {
  return null;
}
