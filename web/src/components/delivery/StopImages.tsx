import type { Proof, Stop } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StoredImage } from './StoredImage';

export function StopImages({ stop, proof }: { stop: Stop; proof: Proof | undefined }): ReactElement {
  const { t } = useTranslation();
  const photoPath = proof?.photoUrl ?? stop.failure?.photoUrl;
  return (
    <div className="flex gap-2">
      {photoPath && (
        <StoredImage path={photoPath} label={t('orders.receipt.photo', { stop: stop.title })} className="size-16" />
      )}
      {proof?.signatureUrl && (
        <StoredImage
          path={proof.signatureUrl}
          label={t('orders.receipt.signature', { stop: stop.title })}
          className="h-16 w-32"
        />
      )}
    </div>
  );
}
