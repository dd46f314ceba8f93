import { Mutex } from 'async-mutex';
import EventEmitter from 'eventemitter3';

/**
 * The ordered list of writes whose effect is already on screen. A failed write stays in the list,
 * with everything after it, until a later flush succeeds.
 *
 * `events` emits `failed` with the error, and `drained` whenever the list becomes empty.
 */
export function createPendingWrites(database) {
  const events = new EventEmitter();
  const mutex = new Mutex();
  let entries = [];
  let queuedFlush = null;

  async function writeEntries() {
    queuedFlush = null;
    if (entries.length === 0) return;
    let batch = [];
    try {
      await database.write(async (connection) => {
        batch = [...entries];
        for (const { write } of batch) await write(connection);
      });
    } catch (error) {
      events.emit('failed', error);
      return;
    }
    const writtenEntries = new Set(batch);
    removeEntries((entry) => writtenEntries.has(entry));
  }

  function removeEntries(isRemoved) {
    entries = entries.filter((entry) => !isRemoved(entry));
    if (entries.length === 0) events.emit('drained');
  }

  /** Writes all entries in one transaction. Never rejects; concurrent calls share one attempt. */
  function flush() {
    queuedFlush ??= mutex.runExclusive(writeEntries);
    return queuedFlush;
  }

  function add(rallyId, write) {
    entries.push({ rallyId, write });
    flush();
  }

  return {
    events,
    add,
    flush,
    drop: (rallyId) => removeEntries((entry) => entry.rallyId === rallyId),
    hasEntries: (rallyId) => entries.some((entry) => entry.rallyId === rallyId),
  };
}
