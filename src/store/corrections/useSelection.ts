import { useMemo } from 'react';
import type { CorrectionStatus } from '../../domain/corrections/proposals';
import { getReviewStatus, isChecked, type SelectableItem } from '../../domain/corrections/review';
import { useAppSelector } from '../hooks';
import { selectReviewedProposals } from './correctionsSlice';

export interface Selection {
  checkedItems: SelectableItem[];
  failedItems: SelectableItem[];
  skippedItems: SelectableItem[];
}

/** Renders its caller on every toggle, so the list itself must not use it. */
export function useSelection(items: SelectableItem[]): Selection {
  const reviewed = useAppSelector(selectReviewedProposals);
  return useMemo(() => {
    const reviewedItems = items.filter(({ item }) => reviewed[item.assetId]);
    const getStatus = ({ proposal }: SelectableItem): CorrectionStatus =>
      getReviewStatus(proposal, reviewed[proposal.assetId]);
    return {
      checkedItems: reviewedItems.filter(item => isChecked(getStatus(item))),
      failedItems: reviewedItems.filter(item => getStatus(item) === 'failed'),
      skippedItems: reviewedItems.filter(item => getStatus(item) === 'skipped'),
    };
  }, [items, reviewed]);
}
