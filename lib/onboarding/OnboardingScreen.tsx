import { useState } from 'react';

import { DisclaimerStep } from './DisclaimerStep';
import { NotificationsStep } from './NotificationsStep';
import { SlidesStep } from './SlidesStep';
import { useAndroidBack } from './use-android-back';

export function OnboardingScreen({ onComplete }: { onComplete: () => void }) {
  const [step, setStep] = useState<'slides' | 'disclaimer' | 'notifications'>('slides');

  useAndroidBack(step !== 'slides', () =>
    setStep(step === 'notifications' ? 'disclaimer' : 'slides'),
  );

  switch (step) {
    case 'slides':
      return <SlidesStep onFinish={() => setStep('disclaimer')} />;
    case 'disclaimer':
      return <DisclaimerStep onAccept={() => setStep('notifications')} />;
    case 'notifications':
      return <NotificationsStep onFinish={onComplete} />;
  }
}
