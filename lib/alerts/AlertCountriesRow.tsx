import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { CountrySheet } from '@/lib/components/CountrySheet';
import { ListRow } from '@/lib/components/ListRow';
import { getCountryName } from '@/lib/format/countries';

interface AlertCountriesRowProps {
  countries: string[];
  disabled: boolean;
  onChange: (countries: string[]) => void;
}

export function AlertCountriesRow({ countries, disabled, onChange }: AlertCountriesRowProps) {
  const { t } = useLingui();
  // The sheet would cover the snackbar of a failed save, so the selection is saved as it closes.
  const [selection, setSelection] = useState(countries);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet() {
    setSelection(countries);
    setIsSheetVisible(true);
  }

  function closeSheet() {
    setIsSheetVisible(false);
    if (selection.join() !== countries.join()) onChange(selection);
  }

  return (
    <>
      <ListRow
        icon="globe"
        title={t`Países`}
        subtitle={countries.map(getCountryName).join(', ') || t`Todos los países`}
        disabled={disabled}
        onPress={openSheet}
      />
      <CountrySheet
        visible={isSheetVisible}
        countries={selection}
        onChange={setSelection}
        onClose={closeSheet}
      />
    </>
  );
}
