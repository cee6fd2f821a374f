import { useState } from 'react';

import {
  type CourtDraft,
  isRefusal,
  useProposeCourtsMutation,
  usePublishCourtsMutation,
  useSaveCourtsMutation,
} from '@/api';
import { useToast } from '@/components';
import { useErrorToast } from '@/hooks/useErrorToast';
import { playErrorHaptic } from '@/utils/haptics';

import { convertToCourtRequest } from './board';
import type { Editor } from './EditorContext';
import { mergeFetchedDraft } from './editorState';

export type RefetchDraft = () => Promise<{ data?: CourtDraft }>;

/** Each function reports its outcome to the user, and resolves to whether it succeeded. */
interface DraftRequests {
  saveDraft: () => Promise<boolean>;
  proposeDraft: () => Promise<boolean>;
  publishDraft: () => Promise<boolean>;
  isBusy: boolean;
}

export function useDraftRequests(
  { state, dispatch }: Editor,
  refetchDraft: RefetchDraft,
): DraftRequests {
  const showToast = useToast();
  const showError = useErrorToast();
  const [isBusy, setIsBusy] = useState(false);
  const [saveCourts] = useSaveCourtsMutation();
  const [proposeCourts] = useProposeCourtsMutation();
  const [publishCourts] = usePublishCourtsMutation();
  const { version, assignRule } = state.draft;
  const eventId = state.draft.event.id;

  async function reportFailure(error: unknown): Promise<void> {
    // A refusal means that the courts or the answers changed, and the board must show how.
    const latestDraft = isRefusal(error) ? (await refetchDraft()).data : undefined;
    // `ConflictBanner` explains a conflict.
    if (latestDraft && mergeFetchedDraft(state, latestDraft).hasConflict) playErrorHaptic();
    else showError(error);
  }

  async function runRequest(
    sendRequest: () => Promise<CourtDraft>,
    successMessage: string,
  ): Promise<boolean> {
    setIsBusy(true);
    try {
      dispatch({ type: 'draftStored', draft: await sendRequest() });
      showToast(successMessage);
      return true;
    } catch (error) {
      await reportFailure(error);
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  function saveBoard(): Promise<CourtDraft> {
    const courts = state.board.map(convertToCourtRequest);
    return saveCourts({ eventId, saveCourtsRequest: { version, courts } }).unwrap();
  }

  async function publishBoard(): Promise<CourtDraft> {
    const draft = await saveBoard();
    dispatch({ type: 'draftStored', draft });
    return publishCourts({ eventId, publishCourtsRequest: { version: draft.version } }).unwrap();
  }

  return {
    saveDraft: () => runRequest(saveBoard, 'Draft saved'),
    publishDraft: () => runRequest(publishBoard, 'Courts published'),
    proposeDraft: () =>
      runRequest(
        () => proposeCourts({ eventId, version }).unwrap(),
        assignRule === 'manual' ? 'Courts cleared' : 'Courts redrawn from the latest answers',
      ),
    isBusy,
  };
}
