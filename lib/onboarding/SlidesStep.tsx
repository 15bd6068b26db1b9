import { useLingui } from '@lingui/react/macro';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/lib/components/Button';
import { Screen } from '@/lib/components/Screen';
import { Text } from '@/lib/components/Text';
import { useIosLiveRegion } from '@/lib/components/use-ios-live-region';
import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, radii, spacing } from '@/lib/theme/tokens';

import { OnboardingHeader } from './OnboardingHeader';
import { SlideArtwork } from './SlideArtwork';
import { useAndroidBack } from './use-android-back';
import { useSlides } from './use-slides';

const SHORT_SCREEN_HEIGHT = 700;

export function SlidesStep({ onFinish }: { onFinish: () => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  const slides = useSlides();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const isShortScreen = height < SHORT_SCREEN_HEIGHT;
  const slideNumber = slideIndex + 1;
  const slideCount = slides.length;
  const pageLabel = t`Página ${slideNumber} de ${slideCount}`;
  useIosLiveRegion(pageLabel);

  function showSlide(index: number) {
    pagerRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  useAndroidBack(slideIndex > 0, () => showSlide(slideIndex - 1));

  function showNextSlide() {
    if (slideNumber === slideCount) {
      onFinish();
    } else {
      showSlide(slideIndex + 1);
    }
  }

  return (
    <Screen
      header={<OnboardingHeader onSkip={onFinish} />}
      footer={<Button label={t`Continuar`} onPress={showNextSlide} />}
    >
      <ScrollView
        ref={pagerRef}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => setSlideIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {slides.map((slide, index) => (
          <ScrollView
            key={slide.gradient}
            aria-hidden={index !== slideIndex}
            alwaysBounceVertical={false}
            style={{ width }}
            contentContainerStyle={styles.slide}
          >
            <SlideArtwork gradient={slide.gradient} height={height * (isShortScreen ? 0.36 : 0.42)}>
              {slide.sample}
            </SlideArtwork>
            <Text
              role="heading"
              variant={isShortScreen ? 'screenTitle' : 'displaySmall'}
              style={styles.title}
            >
              {slide.title}
            </Text>
            <Text variant={isShortScreen ? 'body' : 'articleBody'} color="textTertiary">
              {slide.body}
            </Text>
          </ScrollView>
        ))}
      </ScrollView>
      <View accessible aria-label={pageLabel} aria-live="polite" style={styles.dots}>
        {slides.map((slide, index) => (
          <View
            key={slide.gradient}
            style={[styles.dot, index === slideIndex && styles.activeDot]}
          />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slide: { gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.lg },
  title: { marginTop: spacing.lg },
  dots: { flexDirection: 'row', gap: 6, paddingHorizontal: GUTTER, paddingVertical: spacing.md },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.outlineVariant },
  activeDot: { width: 22, backgroundColor: colors.textPrimary },
}));
