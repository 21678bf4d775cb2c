import { joinDetails } from '@oriole/client/formatting';
import { getCashDue, isSignatureRequired, type JobStep, type Order, type Stop } from '@oriole/domain';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components';
import type { DriverNavigation } from '@/routes/driverRouteTypes';
import { useActiveJob, useDriverContext } from '../DriverContext';
import { useActionSubmission } from '../shared/useActionSubmission';

/** The next step's button appears under the driver's thumb, so a double tap would take two steps. */
const DOUBLE_TAP_WINDOW_MS = 500;

type Requirement = 'signature' | 'cash' | 'signatureAndCash' | 'purchase';

function findRequirement(order: Order, stop: Stop): Requirement | null {
  const needsCash = getCashDue(order, stop) > 0;
  if (stop.kind === 'pickup' && order.purchaseRequest) {
    return 'purchase';
  }
  if (isSignatureRequired(order, stop)) {
    return needsCash ? 'signatureAndCash' : 'signature';
  }
  return needsCash ? 'cash' : null;
}

function getStepLabel({ type, stop }: JobStep, t: TFunction): string {
  if (type !== 'arrive') {
    return t(type === 'pick_up' ? 'jobs.steps.pickUp' : 'jobs.steps.completeStop');
  }
  if (stop.kind === 'dropoff') {
    return t('jobs.steps.arriveStop', { number: stop.seq });
  }
  return t(stop.kind === 'pickup' ? 'jobs.steps.arrivePickup' : 'jobs.steps.arriveReturn');
}

/** False for a moment after `step` changes. */
function useIsStepSettled(step: JobStep): boolean {
  const stepKey = `${step.stop.id}:${step.type}`;
  const [settledKey, setSettledKey] = useState(stepKey);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(stepKey), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);

  return settledKey === stepKey;
}

/** The one next action of the job. */
export function StepFooter(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<DriverNavigation>();
  const { formatAmount } = useDriverContext().formatters;
  const { order, step } = useActiveJob();
  const { submitAction } = useActionSubmission();
  const isSettled = useIsStepSettled(step);
  const requirement = findRequirement(order, step.stop);
  const canFail = step.type === 'complete_stop' && step.stop.kind === 'dropoff';

  function takeStep(): void {
    if (step.type === 'arrive') {
      submitAction({ type: 'arrive', stopSeq: step.stop.seq });
    } else if (step.type === 'complete_stop') {
      navigation.navigate('ProofCapture');
    } else if (requirement) {
      navigation.navigate('PickupConfirmation');
    } else {
      submitAction({ type: 'pick_up', isCashCollected: false, purchase: null });
    }
  }

  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3 px-1">
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
          {joinDetails(order.reference, t('jobs.earn', { amount: formatAmount(order.driverEarning ?? 0) }))}
        </Text>
        {requirement && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {t(`jobs.active.next.${requirement}`)}
          </Text>
        )}
      </View>
      <View testID="step-buttons" className="flex-row flex-wrap gap-2">
        {canFail && (
          <Button
            variant="secondary"
            label={t('jobs.failure.title')}
            isDisabled={!isSettled}
            onPress={() => navigation.navigate('FailedDropoff')}
            className="grow"
          />
        )}
        <Button label={getStepLabel(step, t)} isDisabled={!isSettled} onPress={takeStep} className="grow-[6]" />
      </View>
    </>
  );
}
