import {
  toPlace,
  useDraftActions,
  useStopOptimiser,
  type AddressSuggestion,
  type BookingPlan,
  type LabelledStop,
} from '@oriole/client/booking';
import { useCurrentUser } from '@oriole/client/core';
import type { Place } from '@oriole/domain';
import { documentTextOutline, mapOutline, navigateOutline, sparklesOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Artwork, Button, ConfirmDialog, Notice, PanelBody, PanelFooter } from '../../../components';
import { ImportDialog } from '../../import/ImportDialog';
import { paths } from '../../paths';
import { RouteErrorNotice } from '../RouteProblem';
import { AddressSearch } from './AddressSearch';
import { KnownAddresses } from './KnownAddresses';
import { SortableStops } from './SortableStops';
import { StopDialog, type StopEditor } from './StopDialog';
import { useCurrentPlace } from './useCurrentPlace';

function PromiseBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-4 rounded-card bg-banner p-5">
      <div className="flex-1">
        <p className="text-title-small">{t('booking.promise.headline')}</p>
        <p className="mt-1 text-secondary">{t('booking.promise.tagline')}</p>
      </div>
      <Artwork name="vehicle-van" className="w-32" />
    </div>
  );
}

export function RouteStep({ plan }: { plan: BookingPlan }): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const navigate = useNavigate();
  const { market, draft, stops } = plan;
  const user = useCurrentUser().data;
  const { clearDraft } = useDraftActions(market.id);
  const optimiser = useStopOptimiser(market);
  const currentPlace = useCurrentPlace(market);
  const [editor, setEditor] = useState<StopEditor | null>(null);
  const [openDialog, setOpenDialog] = useState<'import' | 'clear' | null>(null);

  const canAddStop = !draft.pickup || plan.canAddDropoff;
  const near = stops.at(-1) ?? null;
  const dropoffLabel = t(draft.dropoffs.length === 0 ? 'booking.route.addFirstDropoff' : 'booking.route.addDropoff');

  function addStop(suggestion?: { place: Place; details?: AddressSuggestion['details'] }): void {
    currentPlace.reset();
    const defaultValues = draft.pickup ? {} : { contactName: user?.name, contactPhone: user?.phone };
    setEditor({
      stopId: null,
      seq: draft.pickup ? draft.dropoffs.length + 1 : 0,
      place: suggestion?.place ?? null,
      values: suggestion?.details ?? defaultValues,
    });
  }

  function editStop(stop: LabelledStop): void {
    setEditor({ stopId: stop.id, seq: stop.seq, place: toPlace(stop), values: stop });
  }

  return (
    <>
      <PanelBody>
        {stops.length === 0 ? <PromiseBanner /> : <SortableStops plan={plan} onEdit={editStop} />}
        {canAddStop ? (
          <AddressSearch
            label={draft.pickup ? dropoffLabel : t('booking.route.addPickup')}
            market={market}
            near={near}
            onSelect={addStop}
          />
        ) : (
          <Notice tone="neutral">{t('booking.route.dropoffLimit')}</Notice>
        )}
        <div className="flex flex-wrap gap-2 [&>*]:px-3">
          {!draft.pickup && (
            <Button
              variant="outline"
              size="small"
              icon={navigateOutline}
              isLoading={currentPlace.isLocating}
              onClick={() => currentPlace.locate((place) => addStop({ place }))}
            >
              {t('booking.search.useLocation')}
            </Button>
          )}
          {canAddStop && (
            <Button variant="outline" size="small" icon={mapOutline} onClick={() => addStop()}>
              {t('booking.search.chooseOnMap')}
            </Button>
          )}
          {plan.canAddDropoff && (
            <Button variant="outline" size="small" icon={documentTextOutline} onClick={() => setOpenDialog('import')}>
              {t('web:import.title')}
            </Button>
          )}
          {optimiser.isOffered && (
            <Button
              variant="outline"
              size="small"
              icon={sparklesOutline}
              isLoading={optimiser.isPending}
              onClick={optimiser.optimise}
            >
              {t('booking.route.optimise')}
            </Button>
          )}
        </div>
        {currentPlace.error && <Notice>{currentPlace.error}</Notice>}
        {canAddStop && <KnownAddresses market={market} onSelect={addStop} />}
      </PanelBody>
      <PanelFooter>
        <RouteErrorNotice plan={plan} />
        {optimiser.message && (
          <Notice
            tone={optimiser.isError ? 'error' : 'success'}
            action={
              optimiser.undo && (
                <Button variant="ghost" size="small" onClick={optimiser.undo}>
                  {t('booking.route.undo')}
                </Button>
              )
            }
          >
            {optimiser.message}
          </Notice>
        )}
        <div className="flex gap-2">
          {stops.length > 0 && (
            <Button variant="secondary" size="large" onClick={() => setOpenDialog('clear')}>
              {t('booking.route.clear')}
            </Button>
          )}
          <Button
            size="large"
            className="flex-1"
            isLoading={plan.isLoading}
            disabled={!plan.route && !plan.isLoading}
            onClick={() => navigate(paths.bookingOptions)}
          >
            {t('booking.route.next')}
          </Button>
        </div>
      </PanelFooter>
      {editor && (
        <StopDialog market={market} editor={editor} near={near ?? market.center} onClose={() => setEditor(null)} />
      )}
      {openDialog === 'import' && <ImportDialog market={market} onClose={() => setOpenDialog(null)} />}
      {openDialog === 'clear' && (
        <ConfirmDialog
          title={t('booking.route.clearTitle')}
          description={t('booking.route.clearMessage')}
          confirmLabel={t('booking.route.clear')}
          isDestructive
          onConfirm={() => {
            clearDraft();
            setOpenDialog(null);
          }}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
