import { StyleSheet, View } from 'react-native';

import { Flag } from '@/lib/components/Flag';
import { Text } from '@/lib/components/Text';
import { brandColors } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/tokens';

import type { Contract } from './contracts';

const FLAG_SIZE = 24;

export function PairFlags({ contract }: { contract: Contract }) {
  // An ISO 4217 currency code starts with its country's code.
  return (
    <View aria-hidden style={styles.row}>
      {contract.baseCurrency === 'XAU' ? (
        <View style={styles.gold}>
          <Text variant="tabLabel" color="onPrimary" allowFontScaling={false}>
            Au
          </Text>
        </View>
      ) : (
        <Flag country={contract.baseCurrency.slice(0, 2)} size={FLAG_SIZE} />
      )}
      <View style={styles.overlap}>
        <Flag country={contract.quoteCurrency.slice(0, 2)} size={FLAG_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  overlap: { marginLeft: -spacing.xs },
  gold: {
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: brandColors.gold,
  },
});
