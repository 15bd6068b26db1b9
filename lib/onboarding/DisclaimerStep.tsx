import { useLingui } from '@lingui/react/macro';

import { Button } from '@/lib/components/Button';
import { ScrollScreen } from '@/lib/components/ScrollScreen';

import { OnboardingHeader } from './OnboardingHeader';
import { RiskDisclosure } from './RiskDisclosure';
import { StepTitle } from './StepTitle';

export function DisclaimerStep({ onAccept }: { onAccept: () => void }) {
  const { t } = useLingui();
  return (
    <ScrollScreen
      header={<OnboardingHeader />}
      footer={<Button label={t`Entendido`} onPress={onAccept} />}
    >
      <StepTitle illustration="book" title={t`Antes de empezar`} />
      <RiskDisclosure />
    </ScrollScreen>
  );
}
