import { useLingui } from '@lingui/react/macro';

import { TileFigure } from '@/lib/components/TileFigure';

import { useSentimentQuery } from '../snapshot-queries';
import { Gauge } from './Gauge';
import { describeSentiment } from './sentiment-labels';

const GAUGE_WIDTH = 88;

export function SentimentTilePreview() {
  const { t } = useLingui();
  const snapshot = useSentimentQuery().data;
  return (
    <TileFigure
      picture={<Gauge value={snapshot?.value} width={GAUGE_WIDTH} />}
      value={snapshot?.value.toString()}
      caption={snapshot ? describeSentiment(snapshot.label).name : t`Ánimo del mercado`}
    />
  );
}
