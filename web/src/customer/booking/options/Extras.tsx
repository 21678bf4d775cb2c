import {
  describeAddOnPrice,
  findIssue,
  useDraftActions,
  type BookingIssue,
  type BookingPlan,
} from '@oriole/client/booking';
import { useFormatters } from '@oriole/client/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError, Section, ToggleChip } from '../../../components';
import { ADD_ON_FIELDS } from './addOnFields';

export function Extras({ plan, issues }: { plan: BookingPlan; issues: BookingIssue[] }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters(plan.market);
  const { setAddOn, setOptions } = useDraftActions(plan.market.id);

  return (
    <Section title={t('booking.options.extras')}>
      <div className="flex flex-wrap gap-2">
        <ToggleChip
          label={t('booking.options.proof')}
          title={t('booking.options.proofHint')}
          className="grow basis-[30%]"
          checked={plan.draft.podRequired}
          onChange={({ target }) => setOptions({ podRequired: target.checked })}
        />
        {plan.addOns.map((addOn) => (
          <ToggleChip
            key={addOn.id}
            label={t(`catalog.addOns.${addOn.id}`)}
            title={describeAddOnPrice(addOn, plan, t, formatters)}
            className="grow basis-[30%]"
            checked={addOn.isSelected}
            disabled={!addOn.isOffered && !addOn.isSelected}
            onChange={({ target }) => setAddOn(addOn.id, target.checked)}
          />
        ))}
      </div>
      {plan.addOns
        .filter(({ isSelected }) => isSelected)
        .map((addOn) => {
          const Fields = ADD_ON_FIELDS[addOn.id];
          const name = t(`catalog.addOns.${addOn.id}`);
          const issue = findIssue(issues, addOn.id);
          return (
            <div key={addOn.id} role="group" aria-label={name} className="mt-2 rounded-card border p-4">
              <p className="mb-3 flex items-baseline justify-between gap-4">
                <span className="text-body font-bold">{name}</span>
                <span className="text-secondary">{describeAddOnPrice(addOn, plan, t, formatters)}</span>
              </p>
              <div className="grid grid-cols-2 gap-3">
                <Fields plan={plan} issues={issues} />
              </div>
              {issue && <FieldError message={issue} />}
            </div>
          );
        })}
    </Section>
  );
}
