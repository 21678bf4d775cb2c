import { useCallableQuery } from '@oriole/client/core';
import { joinDetails, useErrorMessage } from '@oriole/client/formatting';
import type { Stop } from '@oriole/domain';
import { refresh } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyButton, Dialog, IconButton, StopBadge, TextField } from '../../components';

function TrackingLink({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useCallableQuery(
    'createTrackingLink',
    { orderId: stop.orderId, stopSeq: stop.seq },
    { staleTime: Infinity },
  );
  const url = data && `${window.location.origin}/track/${data.token}`;
  const label = t('web:tracking.linkLabel', { number: stop.seq });

  return (
    <li>
      <p className="mb-2 flex items-center gap-3 font-semibold">
        <StopBadge stop={stop} />
        <span className="truncate">{joinDetails(stop.contactName, stop.title)}</span>
      </p>
      <TextField
        label={label}
        isLabelHidden
        readOnly
        value={url ?? ''}
        placeholder={error ? undefined : t('common.loading')}
        error={error && getErrorMessage(error)}
        onFocus={({ target }) => target.select()}
        trailing={
          <span className="-mr-3 flex">
            {url && <CopyButton label={label} text={url} />}
            {error && <IconButton icon={refresh} label={t('common.retry')} onClick={() => refetch()} />}
          </span>
        }
      />
    </li>
  );
}

export function ShareDialog({ dropoffs, onClose }: { dropoffs: Stop[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('tracking.share.title')}
      description={t('tracking.share.explanation')}
      width="medium"
      onClose={onClose}
    >
      <ul className="space-y-5">
        {dropoffs.map((stop) => (
          <TrackingLink key={stop.id} stop={stop} />
        ))}
      </ul>
    </Dialog>
  );
}
