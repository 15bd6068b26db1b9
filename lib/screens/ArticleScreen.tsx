import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/lib/api/api-error';
import { useIsOnline } from '@/lib/api/use-is-online';
import type { ArticleDetail, ArticlePreview } from '@/lib/articles/article';
import { ArticleBody } from '@/lib/articles/ArticleBody';
import { ArticleCover } from '@/lib/articles/ArticleCover';
import { ArticleHeading } from '@/lib/articles/ArticleHeading';
import { ArticleSkeleton, BodySkeleton } from '@/lib/articles/ArticleSkeletons';
import { BookmarkButton } from '@/lib/articles/BookmarkButton';
import { openPaywall, PremiumLock } from '@/lib/articles/PremiumLock';
import { ShareButton } from '@/lib/articles/ShareButton';
import { useArticle } from '@/lib/articles/use-article';
import { Button } from '@/lib/components/Button';
import { Disclaimer } from '@/lib/components/Disclaimer';
import { Divider } from '@/lib/components/Divider';
import { EmptyState } from '@/lib/components/EmptyState';
import { Notice } from '@/lib/components/Notice';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';
import { Text } from '@/lib/components/Text';
import { ArticleChart } from '@/lib/markets/ArticleChart';
import { GUTTER, spacing } from '@/lib/theme/tokens';

type ArticleState = ReturnType<typeof useArticle>;

export function ArticleScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const article = useArticle(id);
  const { preview, detail, isLocked } = article;

  if (article.isMissing) return <MissingArticleScreen />;

  const actions = (
    <>
      {preview && <BookmarkButton article={preview} />}
      {detail && <ShareButton article={detail} />}
    </>
  );
  const header = (
    <>
      <StackHeader actions={actions} />
      <OfflineBanner updatedAt={article.dataUpdatedAt} />
    </>
  );
  const footer = isLocked ? (
    <Button label={t`Ver planes`} onPress={openPaywall} />
  ) : (
    <AskAssistantButton articleId={id} variant="filled" />
  );

  return (
    <ScrollScreen key={id} header={header} footer={preview && footer}>
      <QueryState query={{ ...article, data: preview }} skeleton={<ArticleSkeleton />}>
        {(loadedPreview) => (
          <>
            <ArticleHeading article={loadedPreview} />
            <ArticleContent preview={loadedPreview} article={article} />
            <Divider />
            <Disclaimer />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}

/** An analysis opens with its chart. News opens with its cover and ends with the chart. */
function ArticleContent({ preview, article }: { preview: ArticlePreview; article: ArticleState }) {
  const { detail, isLocked } = article;
  const opensWithChart = !isLocked && preview.kind !== 'news' && preview.symbols.length > 0;

  const teaser = (
    <>
      <ArticleCover article={preview} variant="wide" />
      <Text variant="articleBody">{preview.summary}</Text>
    </>
  );
  if (isLocked) {
    return (
      <>
        {teaser}
        <PremiumLock />
        <AskAssistantButton articleId={preview.id} variant="text" />
      </>
    );
  }
  if (!detail?.body) {
    return (
      <>
        {teaser}
        <PendingBody article={article} />
      </>
    );
  }
  return (
    <>
      {opensWithChart ? <FullWidthChart article={detail} /> : teaser}
      <ArticleBody html={detail.body} />
      {!opensWithChart && <FullWidthChart article={detail} />}
    </>
  );
}

function FullWidthChart({ article: { id, kind, symbols, levels } }: { article: ArticleDetail }) {
  const { t } = useLingui();
  const [symbol] = symbols;
  return symbol ? (
    <View style={styles.fullWidth}>
      {/* A technical analysis names its symbol above the title. */}
      {kind !== 'technical' && (
        <Text role="heading" variant="sectionTitle" style={styles.chartTitle}>
          {t`Gráfico de ${symbol}`}
        </Text>
      )}
      <ArticleChart articleId={id} symbol={symbol} levels={levels} />
    </View>
  ) : null;
}

function PendingBody({ article: { error, isFetching, refetch } }: { article: ArticleState }) {
  const { t } = useLingui();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <Notice icon="wifi-off" message={t`El texto se descarga cuando vuelva la conexión.`} />;
  }
  if (error && !isFetching) {
    const action = { label: t`Reintentar`, onPress: refetch };
    return <Notice tone="error" message={getErrorMessage(error)} action={action} />;
  }
  return <BodySkeleton />;
}

function AskAssistantButton(props: { articleId: string; variant: 'filled' | 'text' }) {
  const { t } = useLingui();
  const { articleId, variant } = props;
  return (
    <Button
      variant={variant}
      icon="message-circle"
      label={t`Preguntar al asistente`}
      onPress={() => router.navigate({ pathname: '/assistant', params: { articleId } })}
    />
  );
}

function MissingArticleScreen() {
  const { t } = useLingui();
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        illustration="news"
        title={t`Este artículo ya no está disponible`}
        message={t`Puede que la redacción lo haya retirado.`}
        action={{ label: t`Ver noticias`, onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  chartTitle: { marginTop: spacing.md, marginHorizontal: GUTTER },
  fullWidth: { marginHorizontal: -GUTTER },
});
