import {
  describeEstimate,
  describeOutsideTime,
  describeRestriction,
} from '../../../domain/corrections/descriptions';
import {
  getNewLocation,
  getOldLocation,
  getUsableLocation,
  type CorrectionStatus,
} from '../../../domain/corrections/proposals';
import {
  isSelectable,
  type ReviewItem,
  type SelectableItem,
} from '../../../domain/corrections/review';
import { formatQuantity, formatSeparation } from '../../../domain/format/quantities';
import type { UnitSystem, Workout } from '../../../domain/types';
import type { ServiceErrorCode } from '../../../services/ServiceError';
import { colors } from '../../../theme/colors';
import { createLocationLine, type ColoredText, type ItemDescription } from '../ItemSummary';
import { describeWriteError } from '../writeMessages';

export interface ReviewContext {
  workout: Workout;
  unitSystem: UnitSystem;
  status: CorrectionStatus;
  errorCode: ServiceErrorCode | undefined;
}

export function describeReviewItem(
  reviewItem: ReviewItem,
  { workout, unitSystem, status, errorCode = 'unknown' }: ReviewContext,
): ItemDescription {
  if (!isSelectable(reviewItem)) {
    return describeUnselectableItem(reviewItem, workout);
  }
  const { tags, lines } = describeProposal(reviewItem, unitSystem);
  switch (status) {
    case 'applied':
      return {
        tags: [{ text: 'Updated', color: colors.action }],
        lines: [createLocationLine('Now', getNewLocation(reviewItem.proposal))],
      };
    case 'failed':
      return {
        tags: [{ text: 'Failed', color: colors.error }],
        lines: [...lines, { text: describeWriteError(errorCode), color: colors.error }],
      };
    case 'skipped':
      return {
        tags: [{ text: 'Skipped', color: colors.warning }],
        lines: [...lines, { text: 'Changed since you reviewed it', color: colors.warning }],
      };
    default:
      return { tags, lines };
  }
}

function describeProposal(reviewItem: SelectableItem, unitSystem: UnitSystem): ItemDescription {
  const { item, proposal, classification } = reviewItem;
  const tag = describeDelta(reviewItem, unitSystem);
  const lines = [
    createLocationLine('Now', getOldLocation(proposal)),
    createLocationLine('Route', getNewLocation(proposal)),
  ];
  if (!proposal.estimateReason) {
    return { tags: [tag], lines };
  }
  const estimatedTag = { text: 'Estimated', color: colors.info };
  const reason = describeEstimate(proposal.estimateReason, item.type, unitSystem);
  return {
    tags: classification === 'missing' ? [estimatedTag] : [tag, estimatedTag],
    lines: [...lines, { text: reason, color: colors.info }],
  };
}

function describeDelta(
  { proposal: { deltaM }, classification }: SelectableItem,
  unitSystem: UnitSystem,
): ColoredText {
  if (deltaM === null) {
    return { text: 'Missing', color: colors.warning };
  }
  const delta = formatQuantity(formatSeparation(deltaM, unitSystem));
  return classification === 'differs'
    ? { text: `${delta} off`, color: colors.mismatch }
    : { text: `On route · ${delta}`, color: colors.action };
}

function describeUnselectableItem(reviewItem: ReviewItem, workout: Workout): ItemDescription {
  const { item, classification } = reviewItem;
  const isReadable = item.locationAccess !== 'unreadable';
  const locationLines = isReadable ? [createLocationLine('Now', getUsableLocation(item))] : [];
  if (classification === 'outsideWorkout') {
    return {
      tags: [{ text: 'Outside workout' }],
      lines: [...locationLines, { text: describeOutsideTime(reviewItem, workout) }],
    };
  }
  return {
    tags: [{ text: isReadable ? 'Read-only' : 'Location unknown' }],
    lines: [...locationLines, { text: describeRestriction(item) }],
  };
}
