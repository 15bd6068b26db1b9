import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { Chip } from '@/lib/components/Chip';
import { ChipRow } from '@/lib/components/ChipRow';
import { CountrySheet } from '@/lib/components/CountrySheet';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { Sheet } from '@/lib/components/Sheet';
import { getCountryName } from '@/lib/format/countries';

import { IMPORTANCE_LEVELS, type CalendarFilter } from './calendar-filter';
import { ImportanceBulls } from './ImportanceBulls';

interface FilterChipsProps {
  filter: CalendarFilter;
  onChange: (filter: CalendarFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const { t } = useLingui();
  const [openSheet, setOpenSheet] = useState<'importance' | 'countries'>();
  const closeSheet = () => setOpenSheet(undefined);

  const importanceOptions = {
    1: {
      chip: t`Importancia`,
      title: t`Todos los eventos`,
      subtitle: t`También los datos menores`,
    },
    2: { chip: t`Importancia 2+`, title: t`Media y alta`, subtitle: t`Pueden mover una moneda` },
    3: { chip: t`Importancia 3`, title: t`Solo alta`, subtitle: t`Los que más mueven el mercado` },
  };

  function getCountriesLabel() {
    const [firstCountry] = filter.countries;
    const countryCount = filter.countries.length;
    if (!firstCountry) {
      return t`Todos los países`;
    }
    return countryCount === 1 ? getCountryName(firstCountry) : t`${countryCount} países`;
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={importanceOptions[filter.minImportance].chip}
          selected={filter.minImportance > 1}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('importance')}
        />
        <Chip
          label={getCountriesLabel()}
          selected={filter.countries.length > 0}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('countries')}
        />
      </ChipRow>
      <Sheet visible={openSheet === 'importance'} title={t`Importancia`} onClose={closeSheet}>
        <ListGroup>
          {IMPORTANCE_LEVELS.map((level) => (
            <ListRow
              key={level}
              title={importanceOptions[level].title}
              subtitle={importanceOptions[level].subtitle}
              leading={<ImportanceBulls importance={level} size={16} />}
              checked={level === filter.minImportance}
              onPress={() => {
                onChange({ ...filter, minImportance: level });
                closeSheet();
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
      <CountrySheet
        visible={openSheet === 'countries'}
        countries={filter.countries}
        onChange={(countries) => onChange({ ...filter, countries })}
        onClose={closeSheet}
      />
    </>
  );
}
