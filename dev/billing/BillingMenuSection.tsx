import { useState } from 'react';

import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { useSnackbar } from '@/lib/components/Snackbar';

import type { FakeBilling, FakeOutcome } from './FakeBilling';

const OUTCOME_OPTIONS: { outcome: FakeOutcome; title: string }[] = [
  { outcome: 'succeed', title: 'Purchase succeeds' },
  { outcome: 'cancel', title: 'Purchase is cancelled' },
  { outcome: 'fail', title: 'Purchase fails' },
  { outcome: 'defer', title: 'Purchase stays pending' },
];

export function BillingMenuSection({ billing }: { billing: FakeBilling }) {
  const showSnackbar = useSnackbar();
  const [selectedOutcome, setSelectedOutcome] = useState(billing.getOutcome());

  const commands = [
    { title: 'Approve pending purchases', run: () => billing.approvePendingPurchases() },
    { title: 'Expire subscriptions', run: () => billing.expireSubscriptions() },
    { title: 'Empty the store account', run: () => billing.clearStoreAccount() },
  ];

  function selectOutcome(outcome: FakeOutcome) {
    billing.setOutcome(outcome);
    setSelectedOutcome(outcome);
  }

  return (
    <ListGroup title="Store">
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
