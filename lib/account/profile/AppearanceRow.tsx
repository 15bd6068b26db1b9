import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import type { IconName } from '@/lib/components/Icon';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { Sheet } from '@/lib/components/Sheet';
import {
  THEME_PREFERENCES,
  type ThemePreference,
  useThemePreference,
} from '@/lib/theme/theme-preference';

export function AppearanceRow() {
  const { t } = useLingui();
  const [preference, setPreference] = useThemePreference();
  const [isOpen, setIsOpen] = useState(false);
  const options: Record<ThemePreference, { title: string; subtitle?: string; icon: IconName }> = {
    system: { title: t`Automática`, subtitle: t`Sigue a tu teléfono`, icon: 'smartphone' },
    light: { title: t`Clara`, icon: 'sun' },
    dark: { title: t`Oscura`, icon: 'moon' },
  };

  return (
    <>
      <ListRow
        icon="moon"
        title={t`Apariencia`}
        subtitle={options[preference].title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t`Apariencia`} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {THEME_PREFERENCES.map((value) => (
            <ListRow
              key={value}
              {...options[value]}
              checked={value === preference}
              onPress={() => setPreference(value)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
