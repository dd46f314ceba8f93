import WheelPicker from '@quidone/react-native-wheel-picker';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { SchematicMap } from '../components';
import { createDatabase } from '../database';
import { createRecorder } from '../tripmeter';
import { createFeedback } from './feedback';
import { exportStore, photoStore } from './files';
import { createLocationService } from './location';
import { NativeMap } from './NativeMap';
import { NativePager } from './NativePager';
import { photoPicker } from './photoPicker';
import { keepAwake, orientation } from './screen';
import { openGazetteer, openUserDatabase } from './sqlite';
import { lifecycle, network, system } from './system';

export { defineLocationTask } from './location';

/**
 * Opens nothing yet, because a headless Android launch runs this for every batch of fixes.
 *
 * @returns {import('../services').Services}
 */
export function createDeviceServices() {
  const clock = { now: Date.now };
  const database = createDatabase(openUserDatabase);
  // Mounting Google Maps without a key crashes the app.
  const hasBasemap = Platform.OS !== 'android' || Constants.expoConfig.extra.hasGoogleMapsKey;
  return {
    database,
    recorder: createRecorder({ database, clock, generateId: randomUUID }),
    settingsStorage: AsyncStorage,
    openGazetteer,
    location: createLocationService(),
    photoStore,
    photoPicker,
    exportStore,
    feedback: createFeedback(),
    keepAwake,
    orientation,
    network,
    lifecycle,
    system,
    clock,
    generateId: randomUUID,
    MapView: hasBasemap ? NativeMap : SchematicMap,
    Pager: NativePager,
    WheelPicker,
  };
}
