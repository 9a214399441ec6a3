import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncServices } from './syncContext';
import type { Inventory, InventoryState, SyncProblem } from './types';

type ProblemActions = Pick<SyncServices, 'reportProblem' | 'clearProblems'> &
  Pick<Inventory, 'dismissProblem'>;

export function createInventoryStore(): StoreApi<InventoryState> {
  return createStore<InventoryState>(() => ({
    loadStatus: 'loading',
    hasPulled: false,
    items: new Map(),
    armies: new Map(),
    pendingMutationCount: 0,
    problems: [],
  }));
}

/** The store holds at most one problem per id. */
export function createProblemActions(store: StoreApi<InventoryState>): ProblemActions {
  function getOtherProblems(problemId: string): SyncProblem[] {
    return store.getState().problems.filter((problem) => problem.id !== problemId);
  }

  return {
    reportProblem: (problem) =>
      store.setState({ problems: [...getOtherProblems(problem.id), problem] }),
    dismissProblem: (problemId) => store.setState({ problems: getOtherProblems(problemId) }),
    clearProblems(ids, code) {
      const { problems } = store.getState();
      const remaining = problems.filter(
        (problem) => problem.code !== code || !ids.includes(problem.id),
      );
      if (remaining.length < problems.length) store.setState({ problems: remaining });
    },
  };
}
