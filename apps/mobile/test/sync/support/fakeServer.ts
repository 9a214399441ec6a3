import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MINUTE_MS } from '@shelfwyrm/logic';

const SERVER_FIELD_NAMES = ['listedIn', 'tradeOfferId', 'soldQuantity'];

/** An in-memory `Remote` with an adjustable clock and the sync conditions of firestore.rules. */
export function createFakeServer({ pageSize = 500 } = {}) {
  let now = Date.UTC(2026, 2, 2);
  const deniedIds = new Set();
  const collections = { items: createCollection(), armies: createCollection() };

  function isWriteAllowed(next, current) {
    if (deniedIds.has(next.id) || next.editedAt > now + 5 * MINUTE_MS) return false;
    if (!current) return true;
    const isLocked = current.listedIn || current.tradeOfferId;
    return (
      next.editedAt > current.editedAt &&
      SERVER_FIELD_NAMES.every((fieldName) => next[fieldName] === current[fieldName]) &&
      !(isLocked && (next.deletedAt !== null || next.quantity < current.quantity))
    );
  }

  function createCollection() {
    const documents = new Map();
    const listeners = new Set();
    const metrics = { readCount: 0, transactionSizes: [] };

    function countReads(results) {
      metrics.readCount += results.length;
      return results;
    }

    function queryChanges(updatedSince) {
      return [...documents.values()].filter((document) => document.updatedAt >= updatedSince);
    }

    function notifyListener(listener, changes) {
      if (changes.length === 0) return;
      setImmediate(() => listeners.has(listener) && listener.onDocuments(countReads(changes)));
    }

    function storeDocuments(values) {
      const changes = values.map((value) => ({ ...structuredClone(value), updatedAt: now }));
      for (const document of changes) documents.set(document.id, document);
      for (const listener of listeners) notifyListener(listener, changes);
    }

    async function fetchPage(results) {
      await yieldToEventLoop();
      return {
        documents: countReads(results.slice(0, pageSize)),
        fetchNextPage: results.length > pageSize ? () => fetchPage(results.slice(pageSize)) : null,
      };
    }

    return {
      documents,
      listeners,
      metrics,
      /** Writes as the server does: without rules, and leaving `editedAt` unchanged. */
      updateDocument: (id, fields) => storeDocuments([{ ...documents.get(id), ...fields }]),
      async writeDocuments(values) {
        await yieldToEventLoop();
        metrics.transactionSizes.push(values.length);
        if (!values.every((value) => isWriteAllowed(value, documents.get(value.id))))
          return 'denied';
        storeDocuments(values);
        return 'committed';
      },
      async readDocuments(ids) {
        const results = ids.flatMap((id) => documents.get(id) ?? []);
        await yieldToEventLoop();
        return countReads(results);
      },
      fetchFirstPage: (updatedSince) => fetchPage(queryChanges(updatedSince)),
      subscribe(updatedSince, listener) {
        listeners.add(listener);
        notifyListener(listener, queryChanges(updatedSince));
        return () => listeners.delete(listener);
      },
    };
  }

  return {
    ...collections,
    deniedIds,
    getTime: () => now,
    advanceTime: (durationMs) => void (now += durationMs),
    remote: {
      getServerTime: () => yieldToEventLoop().then(() => now),
      getCollection: (name) => collections[name],
    },
  };
}
