import { useState } from 'react';

import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { useSnackbar } from '@/lib/components/Snackbar';

import type { FakeBilling, FakeOutcome } from './FakeBilling';

const OUTCOME_OPTIONS: { outcome: FakeOutcome; title: string }[] = [
  { outcome: 'succeed', title: 'La compra se completa' },
  { outcome: 'cancel', title: 'La compra se cancela' },
  { outcome: 'fail', title: 'La compra falla' },
  { outcome: 'defer', title: 'La compra queda pendiente' },
  { outcome: 'suspend', title: 'Hay una suscripción en pausa' },
];

export function BillingMenuSection({ billing }: { billing: FakeBilling }) {
  const showSnackbar = useSnackbar();
  const [selectedOutcome, setSelectedOutcome] = useState(billing.getOutcome());

  const commands = [
    { title: 'Aprobar las compras pendientes', run: () => billing.approvePendingPurchases() },
    { title: 'Vencer las suscripciones', run: () => billing.expireSubscriptions() },
    { title: 'Vaciar la cuenta de la tienda', run: () => billing.clearStoreAccount() },
  ];

  function selectOutcome(outcome: FakeOutcome) {
    billing.setOutcome(outcome);
    setSelectedOutcome(outcome);
  }

  return (
    <ListGroup title="Tienda">
      {OUTCOME_OPTIONS.map(({ outcome, title }) => (
        <ListRow
          key={outcome}
          title={title}
          checked={outcome === selectedOutcome}
          onPress={() => selectOutcome(outcome)}
        />
      ))}
      {commands.map(({ title, run }) => (
        <ListRow
          key={title}
          title={title}
          onPress={() => void run().catch((error: unknown) => showSnackbar(String(error)))}
        />
      ))}
    </ListGroup>
  );
}
