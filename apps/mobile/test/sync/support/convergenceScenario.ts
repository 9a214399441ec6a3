import { DAY_MS, MINUTE_MS } from '@shelfwyrm/logic';
import { itemSchema } from '@shelfwyrm/types';
import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { createDraft, createTestDevice } from './testDevice';

const clockSkewArbitrary = fc.constantFrom(0, 90_000, -90_000, 365 * DAY_MS, -365 * DAY_MS);

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constant('save') },
    {
      weight: 6,
      arbitrary: fc.constantFrom(
        'delete',
        'disconnect',
        'connect',
        'restart',
        'setClockSkew',
        'dropResponse',
      ),
    },
  ),
  deviceIndex: fc.nat(2),
  itemId: fc.constantFrom('item-1', 'item-2', 'item-3', 'item-4'),
  clockSkewMs: clockSkewArbitrary,
  elapsedMs: fc.constantFrom(1_000, 20 * MINUTE_MS),
  tickCount: fc.integer({ min: 1, max: 4 }),
});

export const scenarioArbitrary = fc.record({
  clockSkewsMs: fc.tuple(clockSkewArbitrary, clockSkewArbitrary, clockSkewArbitrary),
  responseTickCounts: fc.tuple(fc.nat(12), fc.nat(12), fc.nat(12)),
  steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

/** Wraps `remote` so that the response to a write is late, or lost after the write is applied. */
function createUnreliableRemote(remote, delayResponse) {
  const unreliableRemote = {
    ...remote,
    dropsNextResponse: false,
    getCollection: (name) => ({
      ...remote.getCollection(name),
      async writeDocuments(documents) {
        const outcome = await remote.getCollection(name).writeDocuments(documents);
        await delayResponse();
        if (!unreliableRemote.dropsNextResponse) return outcome;
        unreliableRemote.dropsNextResponse = false;
        throw new Error('Response dropped');
      },
    }),
  };
  return unreliableRemote;
}

async function applyStep(
  { action, itemId, clockSkewMs },
  { device, remote },
  notes,
  expectedNotes,
) {
  if (action === 'save') {
    await device.inventory.saveItems([createDraft({ id: itemId, notes })]);
    expectedNotes.set(itemId, notes);
  } else if (action === 'delete' && device.getItem(itemId)) {
    await device.inventory.deleteItems([itemId]);
    expectedNotes.delete(itemId);
  } else if (action === 'connect' || action === 'disconnect') {
    device.network.setOnline(action === 'connect');
  } else if (action === 'restart') {
    await device.restart();
  } else if (action === 'dropResponse') {
    remote.dropsNextResponse = true;
  } else if (action === 'setClockSkew' && device.getState().pendingMutationCount === 0) {
    // The true time of an edit is unknowable when the clock changes before its first push.
    device.clockSkewMs = clockSkewMs;
  }
}

/**
 * Runs three devices through `steps`, then asserts that each device equals the server and that
 * each item holds the write that was confirmed last in server time.
 */
export async function runConvergenceScenario(
  { clockSkewsMs, responseTickCounts, steps },
  { userId, remotes, getTime, advanceTime, waitForTick, readServerItems, timeoutMs },
) {
  async function waitForTicks(tickCount) {
    for (let index = 0; index < tickCount; index += 1) await waitForTick();
  }
  const clients = remotes.map((baseRemote, index) => {
    const remote = createUnreliableRemote(baseRemote, () =>
      waitForTicks(responseTickCounts[index]),
    );
    return {
      remote,
      device: createTestDevice({ userId, remote, getTime, clockSkewMs: clockSkewsMs[index] }),
    };
  });
  const devices = clients.map((client) => client.device);
  const expectedNotes = new Map();

  try {
    await Promise.all(devices.map((device) => device.inventory.start()));
    for (const [stepIndex, step] of steps.entries()) {
      await waitForTicks(step.tickCount);
      advanceTime(step.elapsedMs);
      await applyStep(step, clients[step.deviceIndex], `step ${stepIndex}`, expectedNotes);
    }
    for (const { remote, device } of clients) {
      remote.dropsNextResponse = false;
      // Reconnecting a connected device would pull again and hide a change that it missed.
      if (!device.network.isOnline()) device.network.setOnline(true);
    }
    await Promise.all(devices.map((device) => device.inventory.flush()));

    const serverItems = (await readServerItems())
      .map((item) => itemSchema.parse(item))
      .filter((item) => item.deletedAt === null);
    expect(new Map(serverItems.map((item) => [item.id, item.notes]))).toEqual(expectedNotes);
    const expectedItems = new Map(serverItems.map((item) => [item.id, item]));
    for (const device of devices) {
      await vi.waitFor(() => expect(device.getState().items).toEqual(expectedItems), {
        interval: 1,
        timeout: timeoutMs,
      });
      expect(device.getState()).toMatchObject({ pendingMutationCount: 0, problems: [] });
    }
  } finally {
    await Promise.all(devices.map((device) => device.inventory.stop()));
  }
}
