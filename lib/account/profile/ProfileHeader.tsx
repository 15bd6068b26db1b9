import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Text } from '@/lib/components/Text';
import { formatDatePattern } from '@/lib/format/dates';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import type { User } from '../stored-user';
import { useRequireAccount } from '../use-require-account';
import { useSession } from '../use-session';
import { getUserInitial } from '../user-initial';

const AVATAR_SIZE = 64;

export function ProfileHeader() {
  const { user } = useSession();
  return user ? <MemberHeader user={user} /> : <GuestHeader />;
}

function MemberHeader({ user }: { user: User }) {
  const { t } = useLingui();
  const styles = useStyles();
  const joinMonth = formatDatePattern(user.createdAt, "MMMM 'de' y");

  return (
    <View style={styles.member}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="headline" allowFontScaling={false}>
          {getUserInitial(user)}
        </Text>
      </View>
      <View style={styles.identity}>
        <Text role="heading" variant="headline" numberOfLines={2}>
          {user.displayName ?? t`Tu cuenta`}
        </Text>
        <Text color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t`En Garita desde ${joinMonth}`}
        </Text>
      </View>
    </View>
  );
}

function GuestHeader() {
  const { t } = useLingui();
  const styles = useStyles();
  const requireAccount = useRequireAccount();

  return (
    <View style={styles.guest}>
      <Text role="heading" variant="headline">
        {t`Saca más de Garita`}
      </Text>
      <Text color="textSecondary" style={styles.guestMessage}>
        {t`Con una cuenta gratis guardas artículos, recibes alertas de los datos clave y preguntas al asistente.`}
      </Text>
      <Button label={t`Crear cuenta`} onPress={() => router.navigate('/sign-up')} />
      <Button variant="text" label={t`Iniciar sesión`} onPress={requireAccount} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  identity: { flex: 1 },
  guest: {
    gap: spacing.xs,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  guestMessage: { marginBottom: spacing.md },
}));
