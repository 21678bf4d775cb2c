import { useDraftActions } from '@oriole/client/booking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, TextButton } from '@/components';

export function ClearDraftButton({ marketId }: { marketId: string }): ReactElement {
  const { t } = useTranslation();
  const { clearDraft } = useDraftActions(marketId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <TextButton
        label={t('booking.route.clear')}
        tone="error"
        onPress={() => setIsDialogVisible(true)}
        className="min-h-touch-target self-center"
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t('booking.route.clearTitle')}
        message={t('booking.route.clearMessage')}
        confirmLabel={t('booking.route.clearConfirm')}
        isDestructive
        onConfirm={() => {
          setIsDialogVisible(false);
          clearDraft();
        }}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
