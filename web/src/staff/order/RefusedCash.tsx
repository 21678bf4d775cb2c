import type { RefusedAction } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { Button, Notice } from '../../components';
import { useStaffTranslate } from '../locales';
import { ActionDialog } from '../shared/actionDialogs';
import { useScopedMarket } from '../shared/MarketScope';

/** Posts the cash on delivery that a driver collected in a refused step. */
export function RefusedCash({ refusal, canPost }: { refusal: RefusedAction; canPost: boolean }): ReactElement {
  const t = useStaffTranslate();
  const amount = useScopedMarket().formatters.formatAmount(refusal.cashAmount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {refusal.isCashPosted && <Notice tone="success">{t('staff:refused.credit.done', { amount })}</Notice>}
      {canPost && (
        <Button size="small" className="w-full" onClick={() => setIsConfirming(true)}>
          {t('staff:refused.credit.action')}
        </Button>
      )}
      {isConfirming && (
        <ActionDialog
          name="postRefusedCash"
          input={{ refusedActionId: refusal.id }}
          title={t('staff:refused.credit.title', { amount })}
          description={t('staff:refused.credit.description')}
          confirmLabel={t('staff:refused.credit.action')}
          successMessage={t('staff:refused.credit.done', { amount })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
