import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { useSession } from '@/lib/account/use-session';
import { getUserInitial } from '@/lib/account/user-initial';
import { Icon } from '@/lib/components/Icon';
import { IconButton } from '@/lib/components/IconButton';
import { Logo } from '@/lib/components/Logo';
import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';

// Below this width "Herramientas" and the three buttons do not fit with the large title.
const LARGE_TITLE_MIN_WIDTH = 360;

export function TabHeader({ title, showLogo = false }: { title: string; showLogo?: boolean }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { width } = useWindowDimensions();

  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        {showLogo && <Logo />}
        <Text
          role="heading"
          variant={width < LARGE_TITLE_MIN_WIDTH ? 'headline' : 'screenTitle'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <IconButton icon="search" label={t`Buscar`} onPress={() => router.navigate('/search')} />
      <IconButton
        icon="message-circle"
        label={t`Asistente`}
        onPress={() => router.navigate('/assistant')}
      />
      <ProfileButton />
    </View>
  );
}

function ProfileButton() {
  const { t } = useLingui();
  const styles = useStyles();
  const { user } = useSession();

  return (
    <PressableScale
      aria-label={t`Perfil`}
      pressedScale={0.9}
      onPress={() => router.navigate('/profile')}
      style={styles.profileButton}
    >
      <View style={styles.avatar}>
        {user ? (
          <Text variant="bodyStrong" allowFontScaling={false}>
            {getUserInitial(user)}
          </Text>
        ) : (
          <Icon name="user" size={18} />
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: GUTTER - spacing.xs,
  },
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1 },
  profileButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
