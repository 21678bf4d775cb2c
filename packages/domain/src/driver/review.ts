import type { Driver } from './driver';

export const REVIEW_DECISIONS = ['approve', 'return', 'suspend', 'reinstate'] as const;
export type ReviewDecision = (typeof REVIEW_DECISIONS)[number];

export function isReviewDecisionAllowed({ status, applicationState }: Driver, decision: ReviewDecision): boolean {
  switch (decision) {
    case 'approve':
    case 'return':
      return status === 'pending' && applicationState === 'submitted';
    case 'suspend':
      return status !== 'suspended';
    case 'reinstate':
      return status === 'suspended';
  }
}
