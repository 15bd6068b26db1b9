import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { useRequireAccount } from '@/lib/account/use-require-account';
import { useSession } from '@/lib/account/use-session';
import { EmptyState } from '@/lib/components/EmptyState';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { QueryState } from '@/lib/components/QueryState';
import { Screen } from '@/lib/components/Screen';
import { StackHeader } from '@/lib/components/StackHeader';
import { StateScrollView } from '@/lib/components/StateScrollView';

import { ArticleList } from './ArticleList';
import { ListSkeleton } from './ArticleSkeletons';
import { useBookmarksQuery } from './bookmark-queries';

export function BookmarksScreen() {
  const { t } = useLingui();
  const { isSignedIn } = useSession();
  const requireAccount = useRequireAccount();
  const query = useBookmarksQuery();

  const header = (
    <>
      <StackHeader title={t`Guardados`} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
    </>
  );
  const empty = (
    <EmptyState
      illustration="bookmark"
      title={t`Aún no has guardado nada`}
      message={t`Toca el marcador de un artículo para leerlo después, también sin conexión.`}
      action={{ label: t`Ver noticias`, onPress: () => router.dismissTo('/') }}
    />
  );

  if (query.data?.length) {
    return (
      <Screen header={header} extendsToBottomEdge>
        <ArticleList articles={query.data} onRefresh={query.refetch} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <StateScrollView>
        {isSignedIn ? (
          <QueryState query={query} skeleton={<ListSkeleton />}>
            {() => empty}
          </QueryState>
        ) : (
          <EmptyState
            illustration="bookmark"
            title={t`Guarda artículos para después`}
            message={t`Con una cuenta puedes guardarlos y leerlos sin conexión.`}
            action={{
              label: t`Iniciar sesión`,
              variant: 'filled',
              onPress: () => requireAccount(),
            }}
          />
        )}
      </StateScrollView>
    </Screen>
  );
}
