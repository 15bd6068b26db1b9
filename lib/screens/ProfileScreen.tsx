import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AccountSection } from '@/lib/account/profile/AccountSection';
import { AppearanceRow } from '@/lib/account/profile/AppearanceRow';
import { ProfileHeader } from '@/lib/account/profile/ProfileHeader';
import { useLegalPages } from '@/lib/account/use-legal-pages';
import { useRequireAccount } from '@/lib/account/use-require-account';
import { useSession } from '@/lib/account/use-session';
import { AlertSettingsSection } from '@/lib/alerts/AlertSettingsSection';
import { SubscriptionSection } from '@/lib/billing/SubscriptionSection';
import { Icon } from '@/lib/components/Icon';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { Sheet } from '@/lib/components/Sheet';
import { StackHeader } from '@/lib/components/StackHeader';
import { Text } from '@/lib/components/Text';
import { RiskDisclosure } from '@/lib/onboarding/RiskDisclosure';
import { spacing } from '@/lib/theme/tokens';

export function ProfileScreen() {
  const { t } = useLingui();
  const { user } = useSession();
  const version = Constants.expoConfig?.version ?? '';
  const header = (
    <>
      <StackHeader title={t`Perfil`} />
      <OfflineBanner />
    </>
  );

  return (
    // The key returns the list to the top, where the change of account shows.
    <ScrollScreen key={user?.id} header={header} contentStyle={styles.content}>
      <ProfileHeader />
      <ContentSection />
      <SubscriptionSection />
      <AlertSettingsSection />
      <ApplicationSection />
      {user && <AccountSection user={user} />}
      <Text variant="footnote" color="textTertiary" align="center">
        {t`Garita ${version} · Mercados en español`}
      </Text>
    </ScrollScreen>
  );
}

function ContentSection() {
  const { t } = useLingui();
  const requireAccount = useRequireAccount();

  return (
    <ListGroup>
      <ListRow
        icon="bookmark"
        title={t`Guardados`}
        onPress={() =>
          requireAccount(
            () => router.navigate('/bookmarks'),
            t`Inicia sesión para ver tus artículos guardados.`,
          )
        }
      />
      <ListRow
        icon="award"
        title={t`Curso y mentoría`}
        onPress={() => router.navigate('/premium')}
      />
      <ListRow
        icon="life-buoy"
        title={t`Soporte`}
        onPress={() =>
          requireAccount(
            () => router.navigate('/support'),
            t`Inicia sesión para escribir a soporte.`,
          )
        }
      />
    </ListGroup>
  );
}

function ApplicationSection() {
  const { t } = useLingui();
  const { openTerms, openPrivacy } = useLegalPages();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);
  const linkIcon = <Icon name="external-link" size={18} color="textTertiary" />;

  return (
    <>
      <ListGroup title={t`Aplicación`}>
        <AppearanceRow />
        <ListRow
          icon="alert-triangle"
          title={t`Aviso de riesgo`}
          onPress={() => setIsDisclaimerOpen(true)}
        />
        <ListRow
          role="link"
          icon="file-text"
          title={t`Términos de uso`}
          trailing={linkIcon}
          onPress={openTerms}
        />
        <ListRow
          role="link"
          icon="shield"
          title={t`Política de privacidad`}
          trailing={linkIcon}
          onPress={openPrivacy}
        />
      </ListGroup>
      <Sheet
        visible={isDisclaimerOpen}
        title={t`Aviso de riesgo`}
        onClose={() => setIsDisclaimerOpen(false)}
      >
        <RiskDisclosure />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
});
