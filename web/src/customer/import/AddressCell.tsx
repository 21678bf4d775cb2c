import { joinDetails, useErrorMessage } from '@oriole/client/formatting';
import { checkmarkCircle } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Select, Spinner, TextField } from '../../components';
import type { ImportRow, ImportRows } from './useImportRows';

interface AddressCellProps {
  row: ImportRow;
  label: string;
  actions: ImportRows;
}

function MatchDetails({ row: { id, match, chosenIndex }, label, actions }: AddressCellProps): ReactElement | null {
  const { t } = useTranslation(['translation', 'web']);
  switch (match.status) {
    case 'searching':
      return (
        <p className="mt-1.5 flex items-center gap-1.5 text-muted">
          <Spinner />
          {t('web:import.searching')}
        </p>
      );
    case 'certain':
      return (
        <p className="mt-1.5 flex gap-1.5 text-success">
          <Icon icon={checkmarkCircle} size="sm" className="mt-0.5" />
          {joinDetails(match.place.title, match.place.subtitle)}
        </p>
      );
    case 'uncertain':
      return (
        <Select
          label={t('web:import.candidatesLabel', { label })}
          isLabelHidden
          className="mt-1.5"
          icon={match.place ? checkmarkCircle : undefined}
          options={[
            { value: '', label: t('web:import.chooseCandidate') },
            ...match.candidates.map(({ title, subtitle }, index) => ({
              value: String(index),
              label: joinDetails(title, subtitle),
            })),
          ]}
          value={chosenIndex ?? ''}
          error={match.place ? null : t('web:import.uncertain')}
          onValueChange={(value) => actions.chooseCandidate(id, value === '' ? null : Number(value))}
        />
      );
    case 'failed':
      return (
        <Button variant="outline" size="small" className="mt-1.5" onClick={() => match.retry()}>
          {t('common.retry')}
        </Button>
      );
    default:
      return null;
  }
}

export function AddressCell(props: AddressCellProps): ReactElement {
  const { t } = useTranslation('web');
  const getErrorMessage = useErrorMessage();
  const { row, label, actions } = props;

  function getError({ match }: ImportRow): string | null {
    if (match.status === 'failed') {
      return getErrorMessage(match.error);
    }
    return match.status === 'missing' || match.status === 'no_match' ? t(`import.addressErrors.${match.status}`) : null;
  }

  return (
    <>
      <TextField
        label={label}
        isLabelHidden
        autoComplete="off"
        value={row.cells.address}
        error={getError(row)}
        onChange={({ target }) => actions.editCell(row.id, 'address', target.value)}
      />
      <MatchDetails {...props} />
    </>
  );
}
