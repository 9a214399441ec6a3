import type { ServerDependencies } from '@shelfwyrm/functions/dependencies';
import type { DevCommand } from '../control/devCommands';
import { writeFaults } from './devSettings';

export async function runDevCommand(
  dependencies: ServerDependencies,
  command: DevCommand,
): Promise<void> {
  await writeFaults(dependencies.firestore, command.userId, command.faults);
}
