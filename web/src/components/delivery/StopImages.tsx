import type { Proof, Stop } from '@oriole/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StoredImage } from './StoredImage';

interface StopImagesProps {
  stop: Stop;
  proof: Proof | undefined;
  className?: string;
}

/** The photo and the signature taken at a stop. */
export function StopImages({ stop, proof, className }: StopImagesProps): ReactElement {
  const { t } = useTranslation();
  const photoPath = proof?.photoUrl ?? stop.failure?.photoUrl;
  return (
    <div className={clsx('flex gap-2', className)}>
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
