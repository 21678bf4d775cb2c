import { zodResolver } from '@hookform/resolvers/zod';
import { isReviewDecisionAllowed, TEXT_LIMITS, type Driver, type ReviewDecision } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Notice, TextArea } from '../../components';
import { useStaffTranslate } from '../locales';
import { FormDialog } from '../shared/actionDialogs';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useStaffAction } from '../shared/useStaffAction';

const DECISION_BUTTONS = [
  { decision: 'suspend', variant: 'destructive' },
  { decision: 'return', variant: 'secondary' },
  { decision: 'reinstate', variant: 'primary' },
  { decision: 'approve', variant: 'primary' },
] as const;

interface ReviewProps {
  driver: Driver;
  name: string;
}

function ReviewDialog({
  driver,
  name,
  decision,
  onClose,
}: ReviewProps & { decision: ReviewDecision; onClose: () => void }): ReactElement {
  const t = useStaffTranslate();
  const { reasonField } = useFieldSchemas();
  const action = useStaffAction('reviewDriver', t(`staff:review.${decision}.done`, { name }), onClose);
  const needsReason = decision === 'return' || decision === 'suspend';
  const {
    register,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(z.object({ reason: needsReason ? reasonField : z.string() })),
  });

  return (
    <FormDialog
      title={t(`staff:review.${decision}.title`, { name })}
      description={t(`staff:review.${decision}.description`)}
      confirmLabel={t(`staff:review.${decision}.action`)}
      isDestructive={decision === 'suspend'}
      action={action}
      isDirty={isDirty}
      onConfirm={handleSubmit(({ reason }) => action.run({ driverId: driver.userId, decision, reason }))}
      onClose={onClose}
    >
      {decision === 'suspend' && driver.activeOrderId && <Notice>{t('staff:review.activeJob')}</Notice>}
      {needsReason && (
        <TextArea
          label={t('staff:fields.reasonLabel')}
          hint={t('staff:review.reasonHint')}
          data-autofocus
          maxLength={TEXT_LIMITS.note}
          error={errors.reason?.message}
          {...register('reason')}
        />
      )}
    </FormDialog>
  );
}

export function ReviewActions({ driver, name }: ReviewProps): ReactElement {
  const t = useStaffTranslate();
  const [openDecision, setOpenDecision] = useState<ReviewDecision | null>(null);
  return (
    <div className="flex gap-2">
      {DECISION_BUTTONS.filter(({ decision }) => isReviewDecisionAllowed(driver, decision)).map(
        ({ decision, variant }) => (
          <Button key={decision} variant={variant} onClick={() => setOpenDecision(decision)}>
            {t(`staff:review.${decision}.action`)}
          </Button>
        ),
      )}
      {openDecision && (
        <ReviewDialog driver={driver} name={name} decision={openDecision} onClose={() => setOpenDecision(null)} />
      )}
    </div>
  );
}
