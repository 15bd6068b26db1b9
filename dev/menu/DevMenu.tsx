import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { Notice } from '@/lib/components/Notice';
import { Sheet } from '@/lib/components/Sheet';
import { Text } from '@/lib/components/Text';
import { useServices } from '@/lib/services/ServicesProvider';
import { createThemedStyles } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';

import type { FakePush } from '../alerts/FakePush';
import { PushMenuSection } from '../alerts/PushMenuSection';
import { BillingMenuSection } from '../billing/BillingMenuSection';
import type { FakeBilling } from '../billing/FakeBilling';
import logins from '../logins.json';

/** A tab inside the right gutter that marks the data as a demonstration and opens the controls. */
export function DevMenu({ push, billing }: { push: FakePush; billing: FakeBilling }) {
  const styles = useStyles();
  const { apiUrl, tokenStore, openUrl } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  async function resetInstallation() {
    await tokenStore.deleteToken();
    await AsyncStorage.clear();
    await reloadAppAsync();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Menú de desarrollo"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text variant="tabLabel" color="premium" allowFontScaling={false} style={styles.tabLabel}>
          DEMO
        </Text>
      </Pressable>
      <Sheet visible={isOpen} title="Desarrollo" onClose={() => setIsOpen(false)}>
        <Notice
          tone="warning"
          title="Datos de demostración."
          message="Las noticias, los precios y las cifras son inventados. Las compras no cobran."
        />
        <ListGroup title="Cuentas de prueba">
          {Object.values(logins).map(({ email, password }) => (
            <ListRow key={email} title={email} subtitle={password} />
          ))}
        </ListGroup>
        <PushMenuSection push={push} onClose={() => setIsOpen(false)} />
        <BillingMenuSection billing={billing} />
        <ListGroup>
          <ListRow
            icon="edit-3"
            title="Abrir la consola"
            onPress={() => openUrl(`${apiUrl}/console`)}
          />
          <ListRow
            icon="rotate-ccw"
            title="Reinstalar la app"
            destructive
            onPress={resetInstallation}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    position: 'absolute',
    right: 0,
    top: '62%',
    width: 16,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.premiumContainer,
  },
  tabLabel: { width: 56, textAlign: 'center', transform: [{ rotate: '-90deg' }] },
}));
