import type { RouteTrack } from '../route/track';
import type { TimelineEntry } from '../timeline';
import type { Workout } from '../types';
import { isSameLocation, isWithinRounding } from './locations';
import {
  buildCorrectionProposals,
  classifyItem,
  getNewLocation,
  getOldLocation,
  type Classification,
  type CorrectionProposal,
  type CorrectionStatus,
} from './proposals';

export interface ReviewItem extends TimelineEntry {
  classification: Classification;
  proposal: CorrectionProposal | null;
}

export interface SelectableItem extends ReviewItem {
  proposal: CorrectionProposal;
}

export interface ChangeCounts {
  addedCount: number;
  replacedCount: number;
  /** Also counted as added or replaced. */
  estimatedCount: number;
}

export function buildReviewItems(
  workout: Workout,
  track: RouteTrack,
  entries: TimelineEntry[],
): ReviewItem[] {
  const mediaItems = entries.map(entry => entry.item);
  const proposals = buildCorrectionProposals(workout, track, mediaItems);
  const proposalsByAssetId = new Map(proposals.map(proposal => [proposal.assetId, proposal]));
  return entries.map(entry => {
    const proposal = proposalsByAssetId.get(entry.item.assetId) ?? null;
    return { ...entry, proposal, classification: classifyItem(entry.item, workout, proposal) };
  });
}

export function isSelectable(reviewItem: ReviewItem): reviewItem is SelectableItem {
  return reviewItem.proposal !== null;
}

/** The items that "Select missing" takes. */
export function isMissingAndCertain({ classification, proposal }: SelectableItem): boolean {
  return classification === 'missing' && proposal.estimateReason === null;
}

/**
 * The status of `proposal`, given the version that the user selected. A selection lapses when the
 * item's location or its route position changes, so that nothing unreviewed is written.
 */
export function getReviewStatus(
  proposal: CorrectionProposal,
  reviewed: CorrectionProposal | undefined,
): CorrectionStatus {
  if (!reviewed || !isSameLocation(getNewLocation(proposal), getNewLocation(reviewed))) {
    return 'proposed';
  }
  const location = getOldLocation(proposal);
  const isStillValid =
    reviewed.status === 'skipped' ||
    isSameLocation(location, getOldLocation(reviewed)) ||
    (reviewed.status === 'applied' && isWithinRounding(location, getNewLocation(reviewed)));
  return isStillValid ? reviewed.status : 'proposed';
}

/** A failed item stays checked for its retry. */
export function isChecked(status: CorrectionStatus): boolean {
  return status === 'selected' || status === 'failed';
}

export function countChanges(items: SelectableItem[]): ChangeCounts {
  const addedCount = items.filter(({ classification }) => classification === 'missing').length;
  return {
    addedCount,
    replacedCount: items.length - addedCount,
    estimatedCount: items.filter(({ proposal }) => proposal.estimateReason !== null).length,
  };
}
