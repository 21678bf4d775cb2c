import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../feedback/ProgressBar';
import { Text } from '../foundation/Text';
import { Card } from './Card';

interface StepHeadingProps {
  step: number;
  title: string;
  accessory?: ReactNode;
}

export function StepHeading({ step, title, accessory }: StepHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="h-step-badge w-step-badge items-center justify-center rounded-pill bg-brand">
        <Text weight="bold" tone="onBrand" allowFontScaling={false}>
          {step}
        </Text>
      </View>
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

interface StepCardProps {
  step: number;
  stepCount: number;
  title: string;
  children?: ReactNode;
  className?: string;
}

export function StepCard({ step, stepCount, title, children, className }: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const stepLabel = t('common.stepOf', { step, stepCount });
  const accessory = (
    <Text variant="bodySmall" weight="medium" tone="muted" maxFontSizeMultiplier={1.3}>
      {stepLabel}
    </Text>
  );
  return (
    <Card variant="raised" className={clsx('gap-3', className)}>
      <StepHeading step={step} title={title} accessory={accessory} />
      <ProgressBar progress={step / stepCount} label={stepLabel} />
      {children}
    </Card>
  );
}
