import { create } from 'zustand';

export const usePanelStatus = create<string>(() => '');

/** Shows the progress and the outcome of `task` at the bottom of the panel. */
export function reportTask(description: string, task: Promise<unknown> | undefined): void {
  usePanelStatus.setState(`${description}…`);
  task?.then(
    () => usePanelStatus.setState(`${description}: done`),
    (error) => usePanelStatus.setState(`${description}: ${String(error)}`),
  );
}
