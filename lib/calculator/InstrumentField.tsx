import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { SelectField } from '@/lib/components/SelectField';
import { Sheet } from '@/lib/components/Sheet';

import { type Contract, type ContractSymbol, getContract, SYMBOLS } from './contracts';
import { findMissingRate, type PricesBySymbol } from './lot-size';
import { PairFlags } from './PairFlags';

interface InstrumentFieldProps {
  contract: Contract;
  pricesBySymbol: PricesBySymbol;
  onChange: (symbol: ContractSymbol) => void;
}

export function InstrumentField({ contract, pricesBySymbol, onChange }: InstrumentFieldProps) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);

  function selectSymbol(symbol: ContractSymbol) {
    setIsOpen(false);
    if (symbol !== contract.symbol) onChange(symbol);
  }

  return (
    <>
      <SelectField
        label={t`Instrumento`}
        value={contract.symbol}
        accessory={<PairFlags contract={contract} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t`Instrumento`} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {SYMBOLS.map(getContract).map((option) => {
            const missingSymbol = findMissingRate(option, pricesBySymbol);
            const { pipSize } = option;
            return (
              <ListRow
                key={option.symbol}
                title={option.symbol}
                subtitle={
                  missingSymbol ? t`Falta el precio de ${missingSymbol}` : t`Pip de ${pipSize}`
                }
                leading={<PairFlags contract={option} />}
                checked={option.symbol === contract.symbol}
                disabled={missingSymbol !== null}
                onPress={() => selectSymbol(option.symbol)}
              />
            );
          })}
        </ListGroup>
      </Sheet>
    </>
  );
}
