import { useLingui } from '@lingui/react/macro';

import { COUNTRY_CODES, getCountryName } from '@/lib/format/countries';

import { Button } from './Button';
import { Flag } from './Flag';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

const FLAG_SIZE = 24;

interface CountrySheetProps {
  visible: boolean;
  /** An empty list selects every country. */
  countries: string[];
  onChange: (countries: string[]) => void;
  onClose: () => void;
}

export function CountrySheet({ visible, countries, onChange, onClose }: CountrySheetProps) {
  const { t } = useLingui();
  return (
    <Sheet
      visible={visible}
      title={t`Países`}
      onClose={onClose}
      footer={<Button label={t`Listo`} onPress={onClose} />}
    >
      <ListGroup>
        <ListRow
          role="checkbox"
          title={t`Todos los países`}
          leading={<Icon name="map" size={FLAG_SIZE} color="textTertiary" />}
          checked={countries.length === 0}
          onPress={() => onChange([])}
        />
        {COUNTRY_CODES.map((code) => {
          const isChecked = countries.includes(code);
          return (
            <ListRow
              key={code}
              role="checkbox"
              title={getCountryName(code)}
              leading={<Flag country={code} size={FLAG_SIZE} />}
              checked={isChecked}
              onPress={() =>
                onChange(
                  isChecked ? countries.filter((other) => other !== code) : [...countries, code],
                )
              }
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
