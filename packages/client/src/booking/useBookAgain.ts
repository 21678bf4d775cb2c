import type { Job } from '@oriole/domain';
import { useUpdateProfile } from '../account';
import { useClient, useCurrentUser } from '../core';
import { useMarkets } from '../markets';
import { bookingSlice, selectMarketBooking } from './bookingSlice';
import { createDraftFromJob, type BookingDraft } from './draft';

export interface BookAgain {
  /** True when the job's city has a draft with drop-offs other than the job's own. */
  wouldReplaceDraft: (job: Job) => boolean;
  /** Loads the job into the draft, and switches to the job's city. */
  bookAgain: (job: Job) => void;
}

export function useBookAgain(): BookAgain {
  const { connection, store } = useClient();
  const updateProfile = useUpdateProfile();
  const user = useCurrentUser().data;
  const markets = useMarkets().data;

  function createDraft(job: Job): BookingDraft {
    const roundingUnit = markets?.find(({ id }) => id === job.order.marketId)?.roundingUnit ?? 1;
    return createDraftFromJob(job, roundingUnit, connection.getServerTime());
  }

  return {
    wouldReplaceDraft: (job) => {
      const { dropoffs } = selectMarketBooking(store.getState(), job.order.marketId).draft;
      return dropoffs.length > 0 && JSON.stringify(dropoffs) !== JSON.stringify(createDraft(job).dropoffs);
    },
    bookAgain: (job) => {
      const { marketId } = job.order;
      store.dispatch(bookingSlice.actions.draftReplaced({ marketId, draft: createDraft(job) }));
      if (user && user.marketId !== marketId) {
        updateProfile.mutate({ marketId });
      }
    },
  };
}
