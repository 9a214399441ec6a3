import { setImmediate as waitForTick } from 'node:timers/promises';
import fc from 'fast-check';
import { it } from 'vitest';
import { runConvergenceScenario, scenarioArbitrary } from './support/convergenceScenario';
import { createFakeServer } from './support/fakeServer';

it('converges three devices on the last confirmed write of each item', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, (scenario) => {
    const server = createFakeServer({ pageSize: 2 });
    return runConvergenceScenario(scenario, {
      ...server,
      remotes: [server.remote, server.remote, server.remote],
      waitForTick,
      readServerItems: () => [...server.items.documents.values()],
      timeoutMs: 2_000,
    });
  });
  await fc.assert(property, { seed: 20260302, numRuns: 500 });
});
