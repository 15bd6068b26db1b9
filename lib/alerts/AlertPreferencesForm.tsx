import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/lib/api/use-is-online';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { SwitchRow } from '@/lib/components/SwitchRow';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/tokens';

import {
  BRIEFING_OPTIONS,
  EVENT_TYPE_OPTIONS,
  IMPORTANCE_OPTIONS,
  toggleValue,
} from './alert-options';
import { useAlertPreferencesEditor, type AlertPreferences } from './alert-preference-queries';
import { AlertCountriesRow } from './AlertCountriesRow';
import { PermissionCard } from './PermissionCard';

export function AlertPreferencesForm({ savedPreferences }: { savedPreferences: AlertPreferences }) {
  const { t } = useLingui();
  const isOffline = !useIsOnline();
  const { preferences, updatePreferences } = useAlertPreferencesEditor(savedPreferences);
  const { types, minImportance, countries, briefings } = preferences;

  return (
    <View style={styles.form}>
      <PermissionCard />
      <Text color="textSecondary">
        {isOffline
          ? t`Podrás cambiar tus alertas cuando vuelva la conexión.`
          : t`Te avisamos en cuanto sale un dato, con la cifra y el consenso. Los cambios se guardan solos.`}
      </Text>

      <ListGroup title={t`Datos macro`}>
        {EVENT_TYPE_OPTIONS.map(({ value, title, subtitle }) => (
          <SwitchRow
            key={value}
            title={t(title)}
            subtitle={t(subtitle)}
            disabled={isOffline}
            value={types.includes(value)}
            onValueChange={() => updatePreferences({ types: toggleValue(types, value) })}
          />
        ))}
      </ListGroup>

      <ListGroup title={t`Importancia mínima`}>
        {IMPORTANCE_OPTIONS.map(({ value, title, subtitle }) => (
          <ListRow
            key={value}
            title={t(title)}
            subtitle={t(subtitle)}
            disabled={isOffline}
            checked={value === minImportance}
            onPress={() => updatePreferences({ minImportance: value })}
          />
        ))}
      </ListGroup>

      <ListGroup title={t`Origen de los datos`}>
        <AlertCountriesRow
          countries={countries}
          disabled={isOffline}
          onChange={(newCountries) => updatePreferences({ countries: newCountries })}
        />
      </ListGroup>

      <ListGroup title={t`Resúmenes del día`}>
        {BRIEFING_OPTIONS.map(({ value, title, subtitle }) => (
          <SwitchRow
            key={value}
            title={t(title)}
            subtitle={t(subtitle)}
            disabled={isOffline}
            value={briefings.includes(value)}
            onValueChange={() => updatePreferences({ briefings: toggleValue(briefings, value) })}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xxl },
});
