import { useGetQueueCountsQuery } from './api';

/** @returns {Partial<import('../../shared/api').Schemas['QueueCountsRead']>} */
export function useQueueCounts() {
  return useGetQueueCountsQuery().data ?? {};
}

export function useOpenOrderCount() {
  return useQueueCounts().openOrderCount;
}

export function usePendingPrintJobCount() {
  return useQueueCounts().pendingPrintJobCount;
}
