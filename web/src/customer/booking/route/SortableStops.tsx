import { closestCenter, DndContext, PointerSensor, useSensor, useSensors, type DragEndEvent } from '@dnd-kit/core';
import { arrayMove, SortableContext, useSortable, verticalListSortingStrategy } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { describeStop, useDraftActions, type BookingPlan, type LabelledStop } from '@oriole/client/booking';
import { joinDetails } from '@oriole/client/formatting';
import { clsx } from 'clsx';
import {
  arrowDownOutline,
  arrowUpOutline,
  createOutline,
  ellipsisHorizontal,
  reorderTwoOutline,
  trashOutline,
} from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError, Icon, Menu, MenuAction, StopBadge } from '../../../components';

interface SortableStopsProps {
  plan: BookingPlan;
  onEdit: (stop: LabelledStop) => void;
}

function SortableStop({ plan, stop, onEdit }: SortableStopsProps & { stop: LabelledStop }): ReactElement {
  const { t } = useTranslation(['translation', 'web']);
  const { moveStop, removeStop } = useDraftActions(plan.market.id);
  const { listeners, setNodeRef, transform, transition, isDragging } = useSortable({ id: stop.id });

  return (
    <li
      ref={setNodeRef}
      style={{ transform: CSS.Translate.toString(transform), transition }}
      className={clsx('relative flex items-center rounded-inset bg-background', isDragging && 'z-10 shadow-floating')}
    >
      <button
        type="button"
        className="flex min-w-0 flex-1 items-center gap-3 rounded-inset px-2.5 py-2 text-left transition hover:bg-surface-selected"
        onClick={() => onEdit(stop)}
      >
        <StopBadge stop={stop} />
        <div className="min-w-0 flex-1">
          <p className="truncate font-semibold">{stop.title}</p>
          <p className="truncate text-caption text-muted">{joinDetails(describeStop(stop), stop.address)}</p>
          {stop.error && <FieldError message={stop.error} />}
        </div>
      </button>
      <Menu
        label={t('web:booking.stopActions', { title: stop.title })}
        trigger={<Icon icon={ellipsisHorizontal} size="sm" />}
        triggerClassName="size-10 shrink-0 justify-center text-secondary hover:bg-surface-muted"
      >
        <MenuAction icon={createOutline} onSelect={() => onEdit(stop)}>
          {t('common.edit')}
        </MenuAction>
        {stop !== plan.stops[0] && (
          <MenuAction icon={arrowUpOutline} onSelect={() => moveStop(stop.id, -1)}>
            {t('web:booking.moveUp')}
          </MenuAction>
        )}
        {stop !== plan.stops.at(-1) && (
          <MenuAction icon={arrowDownOutline} onSelect={() => moveStop(stop.id, 1)}>
            {t('web:booking.moveDown')}
          </MenuAction>
        )}
        <MenuAction icon={trashOutline} onSelect={() => removeStop(stop.id)}>
          {t('booking.stop.remove')}
        </MenuAction>
      </Menu>
      {/* Pointer only: the menu reorders from the keyboard. */}
      <span
        title={t('web:booking.dragToReorder')}
        className="flex size-10 shrink-0 cursor-grab touch-none items-center justify-center text-secondary"
        {...listeners}
      >
        <Icon icon={reorderTwoOutline} />
      </span>
    </li>
  );
}

export function SortableStops({ plan, onEdit }: SortableStopsProps): ReactElement {
  const { t } = useTranslation('web');
  const { reorderStops } = useDraftActions(plan.market.id);
  const sensors = useSensors(useSensor(PointerSensor));
  const stopIds = plan.stops.map(({ id }) => id);

  function handleDragEnd({ active, over }: DragEndEvent): void {
    if (over) {
      reorderStops(arrayMove(stopIds, stopIds.indexOf(String(active.id)), stopIds.indexOf(String(over.id))));
    }
  }

  return (
    <DndContext sensors={sensors} collisionDetection={closestCenter} onDragEnd={handleDragEnd}>
      <SortableContext items={stopIds} strategy={verticalListSortingStrategy}>
        <ol aria-label={t('booking.stops')} className="rounded-card border p-1.5">
          {plan.stops.map((stop) => (
            <SortableStop key={stop.id} plan={plan} stop={stop} onEdit={onEdit} />
          ))}
        </ol>
      </SortableContext>
    </DndContext>
  );
}
