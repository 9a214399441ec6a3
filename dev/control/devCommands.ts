import { getFunctionsOrigin, type Ports } from '../emulators/ports';

/** Faults that the dev functions inject into one user's calls. */
export interface ServerFaults {
  scan: 'none' | 'timeout' | 'failure';
}

export const NO_SERVER_FAULTS: ServerFaults = { scan: 'none' };

export type DevCommand = { type: 'setFaults'; userId: string; faults: Partial<ServerFaults> };

/** Sends `command` to the `devControl` function, which only the dev entry point exports. */
export async function sendDevCommand(ports: Ports, command: DevCommand): Promise<void> {
  const response = await fetch(`${getFunctionsOrigin(ports)}/devControl`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(command),
  });
  if (!response.ok)
    throw new Error(`Dev command failed: type=${command.type} body=${await response.text()}`);
}
