import { TRAINING_CHOICES, TRAINING_TOPICS, type TrainingChoice, type TrainingTopic } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ChoiceCard, IconBadge, Radio, Text, type IconName } from '@/components';

export const TOPIC_ICONS: Record<TrainingTopic, IconName> = {
  loading: 'cube',
  proof: 'create',
  cash: 'cash',
  failed_delivery: 'return-down-back',
  road_safety: 'shield-checkmark',
};

interface LessonProps {
  topic: TrainingTopic;
  answer: TrainingChoice | undefined;
  onAnswer: (choice: TrainingChoice) => void;
}

export function Lesson({ topic, answer, onAnswer }: LessonProps): ReactElement {
  const { t } = useTranslation();
  const question = t(`onboarding.lessons.${topic}.question`);

  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconBadge name={TOPIC_ICONS[topic]} tone="warning" size={48} />
          <View className="flex-1">
            <Text variant="bodySmall" tone="muted">
              {t('onboarding.training.lessonOf', {
                number: TRAINING_TOPICS.indexOf(topic) + 1,
                total: TRAINING_TOPICS.length,
              })}
            </Text>
            <Text role="heading" variant="heading">
              {t(`onboarding.lessons.${topic}.title`)}
            </Text>
          </View>
        </View>
        <Text>{t(`onboarding.lessons.${topic}.body`)}</Text>
      </Card>
      <Text weight="semibold" className="mt-1 px-1">
        {question}
      </Text>
      <View role="radiogroup" aria-label={question} className="gap-2">
        {TRAINING_CHOICES.map((choice) => (
          <ChoiceCard
            key={choice}
            isSelected={choice === answer}
            onPress={() => onAnswer(choice)}
            className="flex-row items-center gap-3"
          >
            <Radio isSelected={choice === answer} />
            <Text weight="medium" className="flex-1">
              {t(`onboarding.lessons.${topic}.${choice}`)}
            </Text>
          </ChoiceCard>
        ))}
      </View>
    </>
  );
}
