import { type FeedbackInput, normalizeFeedback } from '@copriti/core/feedback';
import { MINUTE_MS, toIsoInstant } from '@copriti/core/time';
import {
  onlineManager,
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/contexts/QueryProvider';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { deliverFeedback } from './deliverFeedback';
import {
  type Feedback,
  type FeedbackStatus,
  insertFeedback,
  listFeedback,
  listQueuedFeedback,
  updateFeedbackStatus,
} from './feedbackRepository';

const FEEDBACK_LIST_KEY = ['feedbackList'];
const DELIVERY_KEY = ['feedbackDelivery'];
/** A phone that stays online never reconnects, so a refused message also needs a timed retry. */
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

export function useFeedbackList(): Feedback[] {
  const { database } = useServices();
  return (
    useQuery({ queryKey: FEEDBACK_LIST_KEY, queryFn: () => listFeedback(database), throwOnError: true })
      .data ?? []
  );
}

export function useIsSending(id: string): boolean {
  return useIsMutating({ mutationKey: DELIVERY_KEY, predicate: ({ state }) => state.variables === id }) > 0;
}

function useDeliverFeedback(onResult?: (status: FeedbackStatus) => void): (id: string) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: DELIVERY_KEY,
    // A scope runs one delivery at a time; without `always`, the waiting ones would pause offline.
    scope: { id: 'feedbackDelivery' },
    networkMode: 'always',
    mutationFn: (id: string) => deliverFeedback(services, id, () => onlineManager.isOnline()),
    async onSuccess(status) {
      await queryClient.invalidateQueries({ queryKey: FEEDBACK_LIST_KEY });
      onResult?.(status);
    },
  }).mutate;
}

/** Runs `enqueue`, which returns a message's id, then sends that message and shows the result in a toast. */
function useEnqueueFeedback<Input>(
  enqueue: (input: Input) => Promise<string>,
): UseMutationResult<string, Error, Input> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const startDelivery = useDeliverFeedback((status) => showToast(t(`feedback.toast.${status}`)));
  return useMutation({
    mutationFn: enqueue,
    onSuccess(id) {
      startDelivery(id);
      return queryClient.invalidateQueries({ queryKey: FEEDBACK_LIST_KEY });
    },
  });
}

export function useSubmitFeedback(): UseMutationResult<string, Error, FeedbackInput> {
  const { database, clock } = useServices();
  return useEnqueueFeedback(async (input: FeedbackInput) => {
    const id = randomUUID();
    await insertFeedback(database, {
      ...normalizeFeedback(input),
      id,
      createdAt: toIsoInstant(clock.getTime()),
    });
    return id;
  });
}

/** Gives a failed message a new series of attempts. */
export function useResendFeedback(): (id: string) => void {
  const { database } = useServices();
  return useEnqueueFeedback(async (id: string) => {
    await updateFeedbackStatus(database, { id, status: 'queued', failureCount: 0 });
    return id;
  }).mutate;
}

/** Retries the queued messages at launch, on reconnect and at an interval, whichever screen is open. */
export function useFeedbackRetry(): void {
  const { database } = useServices();
  const isOnline = useIsOnline();
  const startDelivery = useDeliverFeedback();
  const { mutate: retryQueuedFeedback } = useMutation({
    async mutationFn() {
      for (const { id } of await listQueuedFeedback(database)) startDelivery(id);
    },
  });

  useEffect(() => {
    if (!isOnline) return;
    retryQueuedFeedback();
    const intervalId = setInterval(retryQueuedFeedback, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isOnline, retryQueuedFeedback]);
}
