import { useCallableMutation } from '@oriole/client/core';
import { useErrorMessage } from '@oriole/client/formatting';
import { TRAINING_PASS_COUNT, TRAINING_TOPICS, trainingAnswersSchema, type TrainingTopic } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, ListRow, Notice } from '@/components';
import { useArtworkWidth } from '../shared/useArtworkWidth';
import { useIsShortWindow } from '../shared/useIsShortWindow';
import { ApplicationScreen } from './ApplicationScreen';
import { ApplicationStepCard, type ApplicationStepProps } from './ApplicationStepCard';
import { Lesson, TOPIC_ICONS } from './Lesson';

function QuizFailure({
  incorrectTopics,
  onReview,
}: {
  incorrectTopics: TrainingTopic[];
  onReview: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const artworkWidth = useArtworkWidth();
  const message = t('onboarding.training.failedMessage', {
    passCount: TRAINING_PASS_COUNT,
    total: TRAINING_TOPICS.length,
  });
  return (
    <ApplicationScreen footer={<Button label={t('onboarding.training.review')} onPress={onReview} />}>
      <ApplicationStepCard step="training" />
      <EmptyState
        artwork="reviewPending"
        artworkWidth={artworkWidth}
        title={t('onboarding.training.failedTitle')}
        message={message}
      >
        <Card isPadded={false} className="mt-2 self-stretch px-4">
          {incorrectTopics.map((topic) => (
            <ListRow key={topic} icon={TOPIC_ICONS[topic]} title={t(`onboarding.lessons.${topic}.title`)} />
          ))}
        </Card>
      </EmptyState>
    </ApplicationScreen>
  );
}

/** Once the quiz is passed, the driver document changes and SubmissionStep replaces this step. */
export function TrainingStep({ draft: { lessonIndex, answers }, updateDraft }: ApplicationStepProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isShortWindow = useIsShortWindow();
  const quiz = useCallableMutation('submitTrainingQuiz');
  const topic = TRAINING_TOPICS[lessonIndex] ?? TRAINING_TOPICS[0];
  const nextLessonIndex = TRAINING_TOPICS.findIndex((otherTopic) => otherTopic !== topic && !answers[otherTopic]);
  const isLastLesson = nextLessonIndex === -1;

  function reviewLessons(incorrectTopics: TrainingTopic[]): void {
    const correctAnswers = { ...answers };
    incorrectTopics.forEach((incorrectTopic) => delete correctAnswers[incorrectTopic]);
    updateDraft({
      answers: correctAnswers,
      lessonIndex: TRAINING_TOPICS.findIndex((otherTopic) => !correctAnswers[otherTopic]),
    });
    quiz.reset();
  }

  function finishLesson(): void {
    if (isLastLesson) {
      quiz.mutate({ answers: trainingAnswersSchema.parse(answers) });
    } else {
      updateDraft({ lessonIndex: nextLessonIndex });
    }
  }

  if (quiz.data && !quiz.data.hasPassed) {
    const { incorrectTopics } = quiz.data;
    return <QuizFailure incorrectTopics={incorrectTopics} onReview={() => reviewLessons(incorrectTopics)} />;
  }

  return (
    // The key returns the scroll position to the top for each lesson.
    <ApplicationScreen
      key={topic}
      onBack={() => updateDraft(lessonIndex === 0 ? { step: 'documents' } : { lessonIndex: lessonIndex - 1 })}
      footer={
        <>
          {quiz.error && <Notice tone="error" message={getErrorMessage(quiz.error)} />}
          <Button
            label={t(isLastLesson ? 'onboarding.training.checkAnswers' : 'onboarding.training.nextLesson')}
            isDisabled={!answers[topic]}
            isLoading={quiz.isPending || quiz.isSuccess}
            onPress={finishLesson}
          />
        </>
      }
    >
      {/* On a short window, the card would push the last answer out of view. */}
      {!isShortWindow && <ApplicationStepCard step="training" />}
      <Lesson
        topic={topic}
        answer={answers[topic]}
        onAnswer={(choice) => updateDraft({ answers: { ...answers, [topic]: choice } })}
      />
    </ApplicationScreen>
  );
}
