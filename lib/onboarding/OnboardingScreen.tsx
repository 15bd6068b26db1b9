import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { DisclaimerStep } from './DisclaimerStep';
import { NotificationsStep } from './NotificationsStep';
import { SlidesStep } from './SlidesStep';

export function OnboardingScreen({ onComplete }: { onComplete: () => void }) {
  const [step, setStep] = useState<'slides' | 'disclaimer' | 'notifications'>('slides');

  useEffect(() => {
    if (step === 'slides') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step === 'notifications' ? 'disclaimer' : 'slides');
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  switch (step) {
    case 'slides':
      return <SlidesStep onFinish={() => setStep('disclaimer')} />;
    case 'disclaimer':
      return <DisclaimerStep onAccept={() => setStep('notifications')} />;
    case 'notifications':
      return <NotificationsStep onFinish={onComplete} />;
  }
}
