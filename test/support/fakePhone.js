import { randomUUID } from 'node:crypto';

import WheelPicker from '@quidone/react-native-wheel-picker';

import { SchematicMap } from '../../src/components';
import { NativePager } from '../../src/device/NativePager';
import { createRecorder } from '../../src/tripmeter';
import { openFakeGazetteer } from './fakeGazetteer';
import { createTestClock } from './straightRoad';
import { createTestDatabase } from './testDatabase';

function createSignal(initialValue) {
  let value = initialValue;
  let listener = null;
  return {
    subscribe(newListener) {
      listener = newListener;
      listener(value);
      return () => (listener = null);
    },
    emit(newValue) {
      value = newValue;
      listener?.(value);
    },
  };
}

function createFakeFiles(state) {
  const photos = new Set();
  const exportsByRallyId = new Map();
  const sharedFiles = [];

  function throwIf(isFailing) {
    if (isFailing) throw new Error('No space left on device');
  }

  const photoStore = {
    async copyPhoto() {
      throwIf(state.failFileWrites);
      const fileName = `${randomUUID()}.jpg`;
      photos.add(fileName);
      return fileName;
    },
    getUri: (fileName) => `file:///photos/${fileName}`,
    listFileNames: async () => [...photos],
    async deletePhoto(fileName) {
      throwIf(state.failFileDeletes);
      photos.delete(fileName);
    },
  };
  const exportStore = {
    createFile(rallyId, fileName) {
      throwIf(state.failFileWrites);
      const file = { fileName, text: '' };
      exportsByRallyId.set(rallyId, file);
      return {
        append: (text) => (file.text += text),
        share: async (mimeType) => sharedFiles.push({ ...file, mimeType }),
      };
    },
    listRallyIds: async () => [...exportsByRallyId.keys()],
    deleteExports: async (rallyId) => exportsByRallyId.delete(rallyId),
  };
  return { photos, exportsByRallyId, sharedFiles, services: { photoStore, exportStore } };
}

function createFakeLocation(state) {
  return {
    getAccess: async () => state.access,
    requestAccess: jest.fn(async () => (state.access = state.accessAfterPrompt)),
    requestBackgroundAccess: jest.fn(async () => {
      state.access = 'always';
      return true;
    }),
    async start({ onFixes }) {
      state.onFixes = onFixes;
      return { isBackgroundActive: !state.failBackgroundTask };
    },
    stop: async () => (state.onFixes = null),
  };
}

/** Everything that outlives the app: storage, files, clock and permissions. */
export function createFakePhone({ startedAt, ...stateOverrides } = {}) {
  const state = {
    access: 'always',
    accessAfterPrompt: 'whileUsing',
    languageCodes: ['en'],
    pendingPhoto: { status: 'cancelled' },
    onFixes: null,
    isAwake: false,
    ...stateOverrides,
  };
  const storage = createTestDatabase();
  const clock = createTestClock(startedAt);
  const settings = new Map();
  const { services: fileServices, ...files } = createFakeFiles(state);

  const services = {
    ...fileServices,
    database: storage.database,
    settingsStorage: {
      getItem: async (key) => settings.get(key) ?? null,
      setItem: async (key, value) => settings.set(key, value),
      removeItem: async (key) => settings.delete(key),
    },
    openGazetteer: openFakeGazetteer,
    location: createFakeLocation(state),
    photoPicker: {
      pickPhoto: jest.fn(async () => ({ status: 'picked', uri: 'file:///cache/picked.jpg' })),
      getPendingPhoto: async () => state.pendingPhoto,
    },
    feedback: { preloadSounds: jest.fn(), playSound: jest.fn(), vibrate: jest.fn() },
    keepAwake: { setEnabled: async (isEnabled) => (state.isAwake = isEnabled) },
    orientation: { lockPortrait: jest.fn() },
    network: createSignal(false),
    lifecycle: createSignal(true),
    system: {
      version: '1.0.0',
      getLanguageCodes: () => state.languageCodes,
      openSettings: jest.fn(),
    },
    clock,
    generateId: randomUUID,
    MapView: SchematicMap,
    Pager: NativePager,
    WheelPicker,
  };

  return {
    ...storage,
    ...files,
    storage,
    state,
    settings,
    clock,
    services,
    /** Each launch is a new JavaScript runtime, with its own recorder. */
    createLaunchServices: () => ({ ...services, recorder: createRecorder(services) }),
  };
}
