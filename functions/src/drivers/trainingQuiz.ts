import { TRAINING_PASS_COUNT, TRAINING_TOPICS, type CallableOutput, type TrainingAnswers } from '@oriole/domain';
import { requireData, runInTransaction, type CallableRequest, type ServerContext } from '../core';

const CORRECT_ANSWERS: TrainingAnswers = {
  loading: 'b',
  proof: 'a',
  cash: 'c',
  failed_delivery: 'b',
  road_safety: 'c',
};

export async function submitTrainingQuiz(
  context: ServerContext,
  { input, user }: CallableRequest<'submitTrainingQuiz'>,
): Promise<CallableOutput<'submitTrainingQuiz'>> {
  const incorrectTopics = TRAINING_TOPICS.filter((topic) => input.answers[topic] !== CORRECT_ANSWERS[topic]);
  const questionCount = TRAINING_TOPICS.length;
  const correctCount = questionCount - incorrectTopics.length;
  const hasPassed = correctCount >= TRAINING_PASS_COUNT;
  const reference = context.collections.drivers.doc(user.id);
  await runInTransaction(context, async ({ transaction }) => {
    const { training } = requireData(await transaction.get(reference));
    // A pass is final: a submitted application relies on it.
    if (!training?.hasPassed) {
      transaction.update(reference, {
        training: { correctCount, questionCount, hasPassed, submittedAt: context.clock.now() },
      });
    }
  });
  return { hasPassed, incorrectTopics };
}
