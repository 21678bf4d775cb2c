import { useImageUri } from '@oriole/client/core';
import type { ImagePath } from '@oriole/domain';
import { clsx } from 'clsx';
import { refresh } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../controls/Icon';
import { Skeleton } from '../feedback/Skeleton';
import { Dialog } from '../layout/Dialog';

interface StoredImageProps {
  path: ImagePath;
  label: string;
  /** Gives the thumbnail's size. */
  className: string;
}

/** A thumbnail of a signature, photo or document. A click shows it at full size. */
export function StoredImage({ path, label, className }: StoredImageProps): ReactElement {
  const { t } = useTranslation('web');
  const { data: uri, error, refetch } = useImageUri(path);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const frameClasses = clsx(
    'flex shrink-0 items-center justify-center overflow-hidden rounded-inset border',
    className,
  );

  if (uri === undefined) {
    return error ? (
      <button
        type="button"
        aria-label={t('states.reloadImage', { label })}
        className={frameClasses}
        onClick={() => refetch()}
      >
        <Icon icon={refresh} className="text-muted" />
      </button>
    ) : (
      <Skeleton className={clsx('shrink-0', className)} />
    );
  }
  return (
    <>
      <button
        type="button"
        className={clsx(frameClasses, 'cursor-zoom-in bg-background')}
        onClick={() => setIsEnlarged(true)}
      >
        <img src={uri} alt={label} className="size-full object-contain" />
      </button>
      {isEnlarged && (
        <Dialog title={label} width="large" onClose={() => setIsEnlarged(false)}>
          <img src={uri} alt={label} className="mx-auto max-h-[70vh] rounded-inset" />
        </Dialog>
      )}
    </>
  );
}
