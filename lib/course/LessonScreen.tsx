import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { MembersOnly } from '@/lib/billing/MembersOnly';
import { Button } from '@/lib/components/Button';
import { CardsSkeleton } from '@/lib/components/CardsSkeleton';
import { Disclaimer } from '@/lib/components/Disclaimer';
import { EmptyState } from '@/lib/components/EmptyState';
import { HtmlBody } from '@/lib/components/HtmlBody';
import { navigateBack } from '@/lib/components/navigate-back';
import { Notice } from '@/lib/components/Notice';
import { QueryScreen } from '@/lib/components/QueryScreen';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/tokens';

import { useCourseQuery } from './course-queries';
import { type Lesson, listLessons } from './lessons';
import { LessonVideo } from './LessonVideo';
import { useLessonProgress } from './progress';

export function LessonScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCourseQuery();
  const lessons = query.data ? listLessons(query.data) : [];
  const index = lessons.findIndex((lesson) => lesson.id === id);
  const lesson = lessons[index];
  const lessonNumber = index + 1;
  const lessonCount = lessons.length;
  return (
    <MembersOnly title={t`Lección`}>
      <QueryScreen
        title={lesson && t`Lección ${lessonNumber} de ${lessonCount}`}
        query={query}
        skeleton={<CardsSkeleton heights={[70, 190, 240]} />}
        footer={lesson && <NextButton lesson={lesson} nextLesson={lessons[index + 1]} />}
      >
        {() => (lesson ? <LessonContent lesson={lesson} /> : <MissingLesson />)}
      </QueryScreen>
    </MembersOnly>
  );
}

function LessonContent({ lesson }: { lesson: Lesson }) {
  const { t } = useLingui();
  const { isCompleted, setCompleted } = useLessonProgress();
  const { moduleNumber, durationMin } = lesson;
  return (
    <>
      <View style={styles.heading}>
        <Text variant="overline" color="premium">
          {t`Módulo ${moduleNumber} · ${durationMin} min`}
        </Text>
        <Text role="heading" variant="articleTitle">
          {lesson.title}
        </Text>
      </View>
      {lesson.videoUrl && <LessonVideo videoUrl={lesson.videoUrl} />}
      <HtmlBody html={lesson.body} />
      {isCompleted(lesson.id) && (
        <Notice
          tone="success"
          message={t`Completaste esta lección.`}
          action={{
            label: t`Marcar como pendiente`,
            onPress: () => setCompleted(lesson.id, false),
          }}
        />
      )}
      <Disclaimer />
    </>
  );
}

function NextButton({ lesson, nextLesson }: { lesson: Lesson; nextLesson?: Lesson }) {
  const { t } = useLingui();
  const { isCompleted, setCompleted } = useLessonProgress();

  function completeLesson() {
    setCompleted(lesson.id, true);
    if (nextLesson) {
      router.replace({ pathname: '/lessons/[id]', params: { id: nextLesson.id } });
    } else {
      navigateBack();
    }
  }

  const continueLabel = isCompleted(lesson.id) ? t`Siguiente lección` : t`Completar y seguir`;
  return <Button label={nextLesson ? continueLabel : t`Completar`} onPress={completeLesson} />;
}

function MissingLesson() {
  const { t } = useLingui();
  return (
    <EmptyState
      illustration="book"
      title={t`Esta lección ya no está`}
      message={t`La redacción la retiró del curso.`}
      action={{ label: t`Ver el curso`, onPress: () => router.dismissTo('/course') }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
