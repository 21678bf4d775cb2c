import { MAX_DROPOFF_COUNT, type Market } from '@oriole/domain';
import { cloudUploadOutline, downloadOutline } from 'ionicons/icons';
import { useState, type ChangeEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, HIDDEN_INPUT_CLASSES, Icon, Notice, TextArea, useDiscardGuard } from '../../components';
import { downloadCsv } from '../../downloadCsv';
import { TEMPLATE_COLUMNS } from './importColumns';
import {
  parseDropoffFile,
  parseDropoffText,
  type ImportedTable,
  type ImportProblem,
  type ImportResult,
} from './parseDropoffs';

interface ImportSourceDialogProps {
  market: Market;
  onRead: (table: ImportedTable) => void;
  onClose: () => void;
}

export function ImportSourceDialog({ market, onRead, onClose }: ImportSourceDialogProps): ReactElement {
  const { t } = useTranslation('web');
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<ImportProblem | null>(null);
  const { requestClose, discardDialog } = useDiscardGuard(text.trim() !== '', onClose);
  const templateHeaders = TEMPLATE_COLUMNS.map((column) => t(`import.columns.${column}`));

  function handleResult(result: ImportResult): void {
    if ('problem' in result) {
      setProblem(result.problem);
    } else {
      onRead(result);
    }
  }

  async function readFile({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    if (file) {
      handleResult(await parseDropoffFile(file, market.countryCode));
      // Choosing the same file again, once it is corrected, must fire another change event.
      target.value = '';
    }
  }

  return (
    <Dialog
      title={t('import.title')}
      description={t('import.description', { limit: MAX_DROPOFF_COUNT })}
      width="medium"
      onSubmit={() => handleResult(parseDropoffText(text, market.countryCode))}
      onClose={requestClose}
      footer={
        <>
          <Button
            variant="ghost"
            icon={downloadOutline}
            className="-ml-3 mr-auto !px-3"
            onClick={() => downloadCsv('oriole-drop-offs.csv', [templateHeaders])}
          >
            {t('import.template')}
          </Button>
          <Button type="submit" disabled={text.trim() === ''}>
            {t('import.check')}
          </Button>
        </>
      }
    >
      <div className="space-y-4">
        <TextArea
          label={t('import.paste')}
          hint={t('import.pasteHint')}
          placeholder={templateHeaders.join('    ')}
          rows={7}
          wrap="off"
          spellCheck={false}
          data-autofocus
          value={text}
          onChange={({ target }) => {
            setText(target.value);
            setProblem(null);
          }}
        />
        <label className="focus-ring-within relative flex items-center gap-4 rounded-card border-[1.5px] border-dashed border-control-border p-4 transition hover:bg-surface-selected">
          <input type="file" accept=".csv,.tsv,.txt,text/csv" className={HIDDEN_INPUT_CLASSES} onChange={readFile} />
          <span className="flex size-11 items-center justify-center rounded-pill bg-banner">
            <Icon icon={cloudUploadOutline} size="lg" />
          </span>
          <span>
            <span className="block font-semibold">{t('import.upload')}</span>
            <span className="text-caption text-muted">{t('import.uploadHint')}</span>
          </span>
        </label>
        {problem && (
          <Notice tone="error">{t(`import.problems.${problem.code}`, { ...problem, limit: MAX_DROPOFF_COUNT })}</Notice>
        )}
      </div>
      {discardDialog}
    </Dialog>
  );
}
