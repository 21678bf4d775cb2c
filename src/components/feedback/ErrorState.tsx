import { useErrorMessage } from '@oriole/client/formatting';
import { getErrorCode } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** For an error in a part of the screen. Retry then leaves the primary style to the screen's own action. */
  artworkWidth?: number;
  className?: string;
}

export function ErrorState({ error, onRetry, ...props }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const variant = props.artworkWidth === undefined ? 'primary' : 'secondary';
  const action = { label: t('common.retry'), variant, onPress: onRetry } as const;

  return getErrorCode(error) === 'network_unavailable' ? (
    <EmptyState
      artwork="offline"
      title={t('common.offline.stateTitle')}
      message={t('common.offline.stateMessage')}
      action={action}
      {...props}
    />
  ) : (
    <EmptyState
      artwork="error"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={action}
      {...props}
    />
  );
}
