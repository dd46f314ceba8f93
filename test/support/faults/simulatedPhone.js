import { randomUUID } from 'node:crypto';

import { injectWriteFaults } from '../../../dev/standIns/faultyConnection';
import { openNodeConnection } from '../../../scripts/support/nodeSqlite';
import { createDatabase } from '../../../src/database';
import { createRecorder } from '../../../src/tripmeter';

export function flushMicrotasks() {
  return new Promise(setImmediate);
}

/** One SQLite database, and a recorder process on it that can be slowed, failed and killed. */
export function createSimulatedPhone(clock) {
  const connection = openNodeConnection();
  let blockedWrites = [];
  let currentProcess = null;

  const phone = {
    connection,
    recorder: null,
    areWritesFailing: false,
    areWritesSlow: false,

    releaseWrites() {
      blockedWrites.forEach((resolve) => resolve());
      blockedWrites = [];
    },

    async launch() {
      const process = {};
      const isFailing = () => phone.areWritesFailing || currentProcess !== process;
      const faultyConnection = injectWriteFaults(connection, isFailing);
      async function runAsync(sql, parameters) {
        const isBlocked = phone.areWritesSlow && currentProcess === process;
        if (isBlocked) await new Promise((resolve) => blockedWrites.push(resolve));
        return faultyConnection.runAsync(sql, parameters);
      }
      currentProcess = process;
      const database = createDatabase(async () => ({ ...faultyConnection, runAsync }));
      phone.recorder = createRecorder({ database, clock, generateId: randomUUID });
      await phone.recorder.open();
    },

    /** The open transaction rolls back, and everything in memory is lost. */
    async kill() {
      currentProcess = null;
      phone.recorder = null;
      phone.releaseWrites();
      await flushMicrotasks();
    },
  };
  return phone;
}
