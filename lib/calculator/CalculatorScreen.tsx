import { useLingui } from '@lingui/react/macro';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useRef } from 'react';

import { UpcomingEventWarning } from '@/lib/calendar/UpcomingEventWarning';
import { Button } from '@/lib/components/Button';
import { Disclaimer } from '@/lib/components/Disclaimer';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';

import { EMPTY_FORM } from './calculator-form';
import { CalculatorFields } from './CalculatorFields';
import type { LotSizeResult } from './lot-size';
import { PositionSize } from './PositionSize';
import { ContractSummary, RateNotices, ResultStats } from './ResultDetails';
import { useCalculator } from './use-calculator';

export function CalculatorScreen() {
  const { t } = useLingui();
  const calculator = useCalculator();
  const { contract, result } = calculator;
  useResultHaptics(result?.status);

  // The result is part of the header, so that it stays in view while the keyboard is open.
  const header = (
    <>
      <StackHeader
        title={t`Calculadora de lotes`}
        actions={
          <Button
            compact
            variant="text"
            label={t`Reset`}
            onPress={() => calculator.updateForm(EMPTY_FORM)}
          />
        }
      />
      <OfflineBanner updatedAt={calculator.quotesUpdatedAt} />
      <PositionSize result={result} />
    </>
  );
  return (
    <ScrollScreen header={header}>
      <ResultStats calculator={calculator} />
      <RateNotices calculator={calculator} />
      <UpcomingEventWarning currencies={[contract.baseCurrency, contract.quoteCurrency]} />
      <CalculatorFields calculator={calculator} />
      <ContractSummary calculator={calculator} />
      <Disclaimer />
    </ScrollScreen>
  );
}

/** Vibrates when the inputs start to give a position, or stop covering the smallest one. */
function useResultHaptics(status: LotSizeResult['status'] | undefined): void {
  const previousStatus = useRef(status);
  useEffect(() => {
    if (status && status !== previousStatus.current) {
      const { Success, Warning } = NotificationFeedbackType;
      // A device without a vibration motor rejects.
      notificationAsync(status === 'ok' ? Success : Warning).catch(() => {});
    }
    previousStatus.current = status;
  }, [status]);
}
