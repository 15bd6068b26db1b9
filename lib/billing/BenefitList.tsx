import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/lib/components/Icon';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/tokens';

export function BenefitList() {
  const { t } = useLingui();
  const benefits: { icon: IconName; label: string }[] = [
    { icon: 'trending-up', label: t`Todos los análisis premium` },
    { icon: 'play-circle', label: t`Curso completo de forex` },
    { icon: 'video', label: t`Mentoría grupal cada semana` },
    { icon: 'users', label: t`Comunidad privada de traders` },
    { icon: 'message-circle', label: t`100 preguntas al día al asistente` },
    { icon: 'life-buoy', label: t`Soporte directo de la redacción` },
  ];

  return (
    <View style={styles.list}>
      {benefits.map(({ icon, label }) => (
        <View key={icon} style={styles.benefit}>
          <Icon name={icon} color="premium" />
          <Text style={styles.label}>{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
