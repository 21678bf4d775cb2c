import type { Market } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { ImportReviewDialog } from './ImportReviewDialog';
import { ImportSourceDialog } from './ImportSourceDialog';
import type { ImportedTable } from './parseDropoffs';

export function ImportDialog({ market, onClose }: { market: Market; onClose: () => void }): ReactElement {
  const [table, setTable] = useState<ImportedTable | null>(null);
  return table ? (
    <ImportReviewDialog market={market} table={table} onClose={onClose} />
  ) : (
    <ImportSourceDialog market={market} onRead={setTable} onClose={onClose} />
  );
}
