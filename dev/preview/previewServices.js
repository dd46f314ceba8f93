import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { version } from '../../package.json';
import { SchematicMap } from '../../src/components';
import { createDatabase } from '../../src/database';
import { createFeedback } from '../../src/device/feedback';
import { photoPicker } from '../../src/device/photoPicker';
import { openUserDatabase } from '../../src/device/sqlite';
import { system } from '../../src/device/system';
import { createRecorder } from '../../src/tripmeter';
import { BrowserPager } from '../standIns/BrowserPager';
import { BrowserWheelPicker } from '../standIns/BrowserWheelPicker';
import { injectWriteFaults } from '../standIns/faultyConnection';
import { browserExportStore, createBrowserPhotoStore } from '../standIns/files';
import { openGazetteerInMemory } from '../standIns/gazetteer';
import { createPhoneStandIns } from '../standIns/phone';

function FailingMap() {
  throw new Error('The map failed to render');
}

/** @returns {Promise<import('../../src/services').Services>} */
export async function createPreviewServices(controls, simulator) {
  const { clock } = simulator;
  const { openSettings, ...phone } = createPhoneStandIns(controls, simulator);
  const database = createDatabase(async () => {
    if (controls.getValues().failDatabase) throw new Error('unable to open database file');
    return injectWriteFaults(await openUserDatabase(), () => controls.getValues().failWrites);
  });

  async function pickPhoto(source) {
    const isDenied = source === 'camera' && controls.getValues().cameraDenied;
    return isDenied ? { status: 'denied' } : photoPicker.pickPhoto(source);
  }

  return {
    ...phone,
    database,
    recorder: createRecorder({ database, clock, generateId: randomUUID }),
    settingsStorage: AsyncStorage,
    openGazetteer: openGazetteerInMemory,
    photoStore: await createBrowserPhotoStore(),
    photoPicker: { ...photoPicker, pickPhoto },
    exportStore: browserExportStore,
    feedback: createFeedback(),
    keepAwake: { setEnabled: async () => {} },
    orientation: { lockPortrait: async () => {} },
    system: { ...system, version, openSettings },
    clock,
    generateId: randomUUID,
    MapView: controls.getValues().failMap ? FailingMap : SchematicMap,
    Pager: BrowserPager,
    WheelPicker: BrowserWheelPicker,
  };
}
