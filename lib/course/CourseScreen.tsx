import { useLingui } from '@lingui/react/macro';

import { MembersOnly } from '@/lib/billing/MembersOnly';
import { CardsSkeleton } from '@/lib/components/CardsSkeleton';
import { EmptyState } from '@/lib/components/EmptyState';
import { Icon } from '@/lib/components/Icon';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { QueryScreen } from '@/lib/components/QueryScreen';

import { type Course, useCourseQuery } from './course-queries';
import { listLessons, openLesson } from './lessons';
import { useLessonProgress } from './progress';

export function CourseScreen() {
  const { t } = useLingui();
  const query = useCourseQuery();
  const title = query.data?.title ?? t`Curso`;
  return (
    <MembersOnly title={title}>
      <QueryScreen
        title={title}
        query={query}
        skeleton={<CardsSkeleton heights={[210, 210, 210]} />}
        isEmpty={(course) => listLessons(course).length === 0}
        empty={
          <EmptyState
            illustration="book"
            title={t`Todavía no hay lecciones`}
            message={t`La redacción está preparando el curso.`}
            action={{ label: t`Actualizar`, onPress: () => void query.refetch() }}
          />
        }
      >
        {({ modules }) =>
          modules.map((module, index) => (
            <ModuleLessons key={module.id} module={module} moduleNumber={index + 1} />
          ))
        }
      </QueryScreen>
    </MembersOnly>
  );
}

interface ModuleLessonsProps {
  module: Course['modules'][number];
  moduleNumber: number;
}

function ModuleLessons({ module: { title, lessons }, moduleNumber }: ModuleLessonsProps) {
  const { t } = useLingui();
  const { isCompleted } = useLessonProgress();
  if (lessons.length === 0) return null;
  return (
    <ListGroup title={t`Módulo ${moduleNumber} · ${title}`}>
      {lessons.map(({ id, title: lessonTitle, durationMin, videoUrl }) => {
        const format = videoUrl ? t`Video y lectura` : t`Lectura`;
        const status = isCompleted(id) ? t`Completada` : format;
        return (
          <ListRow
            key={id}
            icon={videoUrl ? 'play-circle' : 'file-text'}
            title={lessonTitle}
            subtitle={t`${status} · ${durationMin} min`}
            trailing={isCompleted(id) ? <Icon name="check-circle" color="positive" /> : undefined}
            onPress={() => openLesson(id)}
          />
        );
      })}
    </ListGroup>
  );
}
