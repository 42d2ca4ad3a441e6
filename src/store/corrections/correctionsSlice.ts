import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import type { CorrectionProposal } from '../../domain/corrections/proposals';
import type { ServiceErrorCode } from '../../services/ServiceError';
import { rootReducer } from '../rootReducer';
import type { ItemOutcome, WriteKind, WriteReport } from './writeTypes';

/** A proposal as the user selected it. `errorCode` is set while its status is `failed`. */
export interface ReviewedProposal extends CorrectionProposal {
  errorCode?: ServiceErrorCode;
}

export interface WriteProgress {
  kind: WriteKind;
  doneCount: number;
  totalCount: number;
  isCancelRequested: boolean;
  hasDeferredLibraryChange: boolean;
}

interface CorrectionsState {
  /** By asset ID, for the open review. */
  reviewed: Record<string, ReviewedProposal | undefined>;
  /** By batch ID, then asset ID. Not stored: a later undo can succeed. */
  undoOutcomes: Record<string, Record<string, ItemOutcome | undefined> | undefined>;
  progress: WriteProgress | null;
}

const initialState: CorrectionsState = { reviewed: {}, undoOutcomes: {}, progress: null };

const slice = createSlice({
  name: 'corrections',
  initialState,
  reducers: {
    proposalsSelected(state, action: PayloadAction<CorrectionProposal[]>) {
      for (const proposal of action.payload) {
        state.reviewed[proposal.assetId] = { ...proposal, status: 'selected' };
      }
    },
    proposalsDeselected(state, action: PayloadAction<CorrectionProposal[]>) {
      for (const { assetId } of action.payload) {
        delete state.reviewed[assetId];
      }
    },
    reviewClosed(state) {
      state.reviewed = {};
    },
    writeStarted(state, action: PayloadAction<{ kind: WriteKind; totalCount: number }>) {
      state.progress = {
        ...action.payload,
        doneCount: 0,
        isCancelRequested: false,
        hasDeferredLibraryChange: false,
      };
    },
    writeProgressed({ progress }, action: PayloadAction<number>) {
      if (progress) {
        progress.doneCount = action.payload;
      }
    },
    writeCancelRequested({ progress }) {
      if (progress) {
        progress.isCancelRequested = true;
      }
    },
    libraryChangeDeferred({ progress }) {
      if (progress) {
        progress.hasDeferredLibraryChange = true;
      }
    },
    writeEnded(state, action: PayloadAction<WriteReport>) {
      state.progress = null;
      if (action.payload.kind === 'apply') {
        recordApplyOutcomes(state, action.payload);
      } else {
        recordUndoOutcomes(state, action.payload);
      }
    },
  },
  selectors: {
    selectReviewedProposals: state => state.reviewed,
    selectHasAppliedProposal: state =>
      Object.values(state.reviewed).some(proposal => proposal?.status === 'applied'),
    selectUndoOutcome: (state, batchId: string, assetId: string) =>
      state.undoOutcomes[batchId]?.[assetId],
    selectWriteProgress: state => state.progress,
    selectIsWriting: state => state.progress !== null,
  },
});

function recordApplyOutcomes(state: CorrectionsState, { outcomes }: WriteReport): void {
  for (const outcome of outcomes) {
    const proposal = state.reviewed[outcome.assetId];
    if (proposal) {
      proposal.status = outcome.status === 'written' ? 'applied' : outcome.status;
      proposal.errorCode = outcome.status === 'failed' ? outcome.errorCode : undefined;
    }
  }
}

function recordUndoOutcomes(state: CorrectionsState, { batch, outcomes }: WriteReport): void {
  const batchOutcomes = state.undoOutcomes[batch.id] ?? {};
  state.undoOutcomes[batch.id] = batchOutcomes;
  for (const outcome of outcomes) {
    batchOutcomes[outcome.assetId] = outcome;
    if (outcome.status === 'written') {
      delete state.reviewed[outcome.assetId];
    }
  }
}

declare module '../rootReducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const {
  proposalsSelected,
  proposalsDeselected,
  reviewClosed,
  writeStarted,
  writeProgressed,
  writeCancelRequested,
  libraryChangeDeferred,
  writeEnded,
} = slice.actions;
export const {
  selectReviewedProposals,
  selectHasAppliedProposal,
  selectUndoOutcome,
  selectWriteProgress,
  selectIsWriting,
} = slice.injectInto(rootReducer).selectors;
