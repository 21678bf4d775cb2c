import { useCurrentUser } from '@oriole/client/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Icon, ListGroup, Text, Touchable } from '@/components';

const CUSTOMER_QUESTIONS = ['cancel', 'noDriver', 'cashOnDelivery', 'failedStop'] as const;
const DRIVER_QUESTIONS = ['offers', 'earnings', 'noSignal', 'release'] as const;

function QuestionRow({ question, answer }: { question: string; answer: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-list-row flex-row items-center gap-3 py-2"
      >
        <Text weight="medium" className="flex-1">
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn}>
          <Text variant="bodySmall" tone="secondary" className="pb-4">
            {answer}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

export function CommonQuestions(): ReactElement {
  const { t } = useTranslation();
  const questionIds = useCurrentUser().data?.role === 'driver' ? DRIVER_QUESTIONS : CUSTOMER_QUESTIONS;
  return (
    <ListGroup title={t('support.commonQuestions')}>
      {questionIds.map((id) => (
        <QuestionRow
          key={id}
          question={t(`support.questions.${id}.question`)}
          answer={t(`support.questions.${id}.answer`)}
        />
      ))}
    </ListGroup>
  );
}
