import type { FeedbackInput } from '@copriti/core/feedback';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** The form's text as typed. */
export interface FeedbackDraft extends FeedbackInput {
  email: string;
}

const EMPTY_DRAFT: FeedbackDraft = { type: 'idea', message: '', email: '' };

/** The form's state, written to SQLite on every change. The draft is `undefined` while it loads. */
export function useFeedbackDraft(): [FeedbackDraft | undefined, (draft: FeedbackDraft) => void] {
  const { database } = useServices();
  const [editedDraft, setEditedDraft] = useState<FeedbackDraft>();
  const { data: storedDraft } = useQuery({
    queryKey: ['feedbackDraft'],
    queryFn: async () =>
      (await database.getFirstAsync<FeedbackDraft>('SELECT type, message, email FROM feedback_draft', [])) ??
      EMPTY_DRAFT,
    // Edits bypass the query cache, so each visit has to read SQLite again.
    gcTime: 0,
    throwOnError: true,
  });
  const { mutate: storeDraft } = useMutation({
    scope: { id: 'feedbackDraft' },
    networkMode: 'always',
    mutationFn: ({ type, message, email }: FeedbackDraft) =>
      database.runAsync(
        'INSERT OR REPLACE INTO feedback_draft (id, type, message, email) VALUES (1, ?, ?, ?)',
        [type, message, email],
      ),
  });

  function setDraft(draft: FeedbackDraft): void {
    setEditedDraft(draft);
    storeDraft(draft);
  }

  return [editedDraft ?? storedDraft, setDraft];
}
