import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { GradientBackground } from '@/lib/components/GradientBackground';
import { Text } from '@/lib/components/Text';
import { gradients } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import type { Course } from './course-queries';
import { listLessons, openLesson } from './lessons';
import { useLessonProgress } from './progress';

/** The member's progress, and the way to the first lesson that is not completed. */
export function CourseCard({ course }: { course: Course }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { isCompleted } = useLessonProgress();
  const lessons = listLessons(course);
  if (lessons.length === 0) return null;

  const courseTitle = course.title;
  const lessonCount = lessons.length;
  const completedCount = lessons.filter(({ id }) => isCompleted(id)).length;
  const nextLesson = lessons.find(({ id }) => !isCompleted(id));
  const { moduleNumber, durationMin } = nextLesson ?? {};
  return (
    <View style={styles.card}>
      <GradientBackground gradient="gold" />
      <Text variant="overline" style={styles.overline}>
        {t`${courseTitle} · ${completedCount} de ${lessonCount}`}
      </Text>
      <Text role="heading" variant="headline" color="onGradient">
        {nextLesson?.title ?? t`Terminaste el curso`}
      </Text>
      <Text variant="caption" color="onGradientMuted">
        {nextLesson
          ? t`Módulo ${moduleNumber} · ${durationMin} min`
          : t`Puedes repasar cualquier lección.`}
      </Text>
      <View aria-hidden style={styles.segments}>
        {lessons.map(({ id }) => (
          <View key={id} style={[styles.segment, isCompleted(id) && styles.completedSegment]} />
        ))}
      </View>
      {nextLesson ? (
        <Button
          icon="play"
          label={completedCount === 0 ? t`Empezar` : t`Continuar`}
          onPress={() => openLesson(nextLesson.id)}
        />
      ) : (
        <Button label={t`Repasar`} onPress={() => router.navigate('/course')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  overline: { color: gradients.gold.accent, marginBottom: spacing.xs },
  segments: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.md },
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.gradientTrack },
  completedSegment: { backgroundColor: gradients.gold.accent },
}));
