import { createContext, useContext } from 'react';

/**
 * Everything that the app needs from outside itself. The phone entry passes device adapters, the
 * preview passes stand-ins, and tests pass fakes.
 *
 * @typedef {object} Services
 * @property {ReturnType<typeof import('./database').createDatabase>} database
 * @property {ReturnType<typeof import('./tripmeter').createRecorder>} recorder
 * @property {import('redux-persist').Storage} settingsStorage
 * @property {() => Promise<import('expo-sqlite').SQLiteDatabase>} openGazetteer
 * @property {LocationService} location
 * @property {PhotoStore} photoStore
 * @property {PhotoPicker} photoPicker
 * @property {ExportStore} exportStore
 * @property {{ preloadSounds(): void, playSound(name: SoundName): void,
 *   vibrate(kind: 'tap' | 'warning'): void }} feedback
 * @property {{ setEnabled(isEnabled: boolean): Promise<void> }} keepAwake
 * @property {{ lockPortrait(): Promise<void> }} orientation
 * @property {{ subscribe(listener: (isOffline: boolean) => void): () => void }} network
 * @property {{ subscribe(listener: (isForeground: boolean) => void): () => void }} lifecycle
 *   Also calls `listener` at once with the current value.
 * @property {{ version: string, getLanguageCodes(): string[], openSettings(): void }} system
 * @property {{ now(): number }} clock
 * @property {() => string} generateId
 * @property {import('react').ComponentType} MapView Takes the props of `SchematicMap`.
 * @property {import('react').ComponentType} Pager Takes `pageIndex`, `onPageChange` and two children.
 * @property {import('react').ComponentType} WheelPicker Takes the props of the wheel picker library.
 */

/** @typedef {'click' | 'tick' | 'zero' | 'warning'} SoundName */

/**
 * @typedef {'undetermined' | 'denied' | 'approximate' | 'servicesOff' | 'whileUsing' | 'always'} LocationAccess
 *
 * @typedef {object} LocationService
 * @property {() => Promise<LocationAccess>} getAccess
 * @property {() => Promise<void>} requestAccess
 * @property {() => Promise<boolean>} requestBackgroundAccess Resolves to false if the system
 *   declined without leaving the app, so that only its Settings can grant access.
 * @property {(options: { onFixes: Function, notification: { title: string, body: string } })
 *   => Promise<{ isBackgroundActive: boolean }>} start Restarts the updates if they are running.
 * @property {() => Promise<void>} stop
 */

/**
 * @typedef {object} PhotoStore
 * @property {(sourceUri: string) => Promise<string>} copyPhoto Resolves to the new file's name.
 * @property {(fileName: string) => string} getUri
 * @property {() => Promise<string[]>} listFileNames
 * @property {(fileName: string) => Promise<void>} deletePhoto
 */

/**
 * @typedef {{ status: 'picked', uri: string } | { status: 'cancelled' | 'denied' }} PickOutcome
 *
 * @typedef {object} PhotoPicker
 * @property {(source: 'camera' | 'library') => Promise<PickOutcome>} pickPhoto
 * @property {() => Promise<PickOutcome>} getPendingPhoto The result that Android kept when it
 *   ended the activity during a pick.
 */

/**
 * @typedef {object} ExportStore
 * @property {(rallyId: string, fileName: string) => { append(text: string): void,
 *   share(mimeType: string): Promise<void> }} createFile
 * @property {() => Promise<string[]>} listRallyIds
 * @property {(rallyId: string) => Promise<void>} deleteExports
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
