import {
  moderationActionSchema,
  reportSchema,
  type ModerationAction,
  type Report,
} from '@shelfwyrm/types';
import type { ListState } from '@/lib/queryState';
import {
  buildModerationActionsQuery,
  buildOpenReportsQuery,
  type ModerationActionScope,
} from './queries';
import { useLiveList } from './useLiveData';

export function useOpenReports(): ListState<Report> {
  return useLiveList('open', buildOpenReportsQuery, reportSchema);
}

export function useModerationActions(scope: ModerationActionScope): ListState<ModerationAction> {
  return useLiveList(
    scope,
    (firestore) => buildModerationActionsQuery(firestore, scope),
    moderationActionSchema,
  );
}
