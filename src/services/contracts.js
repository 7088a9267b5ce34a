/**
 * Everything that the app needs from the device. index.js hands in the real services, and dev/
 * hands in stand-ins. A `uri` is an opaque reference to a local file, which only services open.
 *
 * @typedef {object} Services
 * @property {string} serverUrl
 * @property {{ name: string, appVersion: string }} deviceInfo
 * @property {() => string} generateUuid
 * @property {Keychain} keychain
 * @property {KeyValueStore} keyValueStore
 * @property {{ subscribe: (listener: (isOnline: boolean) => void) => () => void }} network
 * @property {(url: string) => WebSocket} openWebSocket
 * @property {{ copyText: (text: string) => void }} clipboard
 * @property {FileTransfer} fileTransfer
 * @property {Files} files
 * @property {Sharing} sharing
 * @property {Permissions} permissions
 * @property {Recorder} recorder
 * @property {{ triggerTick: () => void, triggerWarning: () => void }} haptics
 * @property {{ acquireLock: () => Promise<void>, releaseLock: () => Promise<void> }} wakeLock
 * @property {Player} player
 * @property {Photos} photos
 * @property {Notifications} notifications
 * @property {(http: import('../api/createHttp').Http, workspaceId: string) => SubscriptionService} createSubscriptionService
 * @property {React.ComponentType<{ value: Date, isDark: boolean, accentColor: string, onChange: (date: Date) => void, onSelect: (date: Date) => void, onDismiss: () => void }>} DatePicker
 *   `onChange` reports a date while the picker stays open, and `onSelect` reports the final one.
 * @property {React.ComponentType<{ uri: string, style: object, onError: (error: Error) => void }>} PdfView
 */

/**
 * @typedef {object} Keychain
 * @property {() => Promise<string | null>} readSecret
 * @property {(secret: string) => Promise<void>} writeSecret
 * @property {() => Promise<void>} deleteSecret
 */

/** @typedef {Pick<import('@react-native-async-storage/async-storage').AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiRemove'>} KeyValueStore */

/**
 * Both calls resolve for any HTTP status, with the parsed JSON of an error as `data`. They reject
 * only when no response arrives, with the code "ETIMEDOUT" if the transfer stalled.
 *
 * @typedef {object} FileTransfer
 * @property {(request: { url: string, headers: object, uri: string, fileName: string, contentType: string, fields?: object, onProgress?: (fraction: number) => void }) => Promise<{ status: number, data: object }>} uploadFile
 * @property {(request: { url: string, headers?: object, fileName: string }) => Promise<{ status: number, data: { uri: string } }>} downloadFile
 * @property {() => Promise<void>} deleteDownloads
 */

/**
 * Private storage that is never backed up. Each `path` is relative to its root, because the
 * absolute location can change when the app is updated.
 *
 * @typedef {object} Files
 * @property {(path: string) => Promise<void>} makeDirectory Succeeds if the directory exists.
 * @property {(path: string) => Promise<{ name: string, size: number }[]>} listDirectory
 * @property {(path: string) => Promise<string>} readText
 * @property {(path: string, text: string) => Promise<void>} writeText Not atomic.
 * @property {(uri: string, path: string) => Promise<void>} importFile Moves a temporary file in.
 * @property {(path: string, newPath: string) => Promise<void>} renameDirectory Atomic. `newPath` must not exist.
 * @property {(path: string) => Promise<void>} deletePath Recursive. Succeeds if `path` is missing.
 * @property {(path: string) => Promise<string>} computeChecksum SHA-256, in hexadecimal.
 * @property {(path: string) => Promise<string>} resolveUri
 */

/** @typedef {{ uri: string, fileName: string, contentType: string }} SharedFile */

/**
 * Each call opens the share sheet, and also resolves when the user cancels it.
 *
 * @typedef {object} Sharing
 * @property {(file: SharedFile) => Promise<void>} shareFile
 * @property {(files: SharedFile[]) => Promise<void>} shareFiles
 * @property {(text: string) => Promise<void>} shareText
 */

/**
 * @typedef {object} Permissions
 * @property {(name: 'microphone' | 'camera') => Promise<boolean>} checkPermission Never prompts.
 * @property {(name: 'microphone' | 'camera') => Promise<boolean>} requestPermission
 * @property {() => Promise<void>} openSettings
 */

/**
 * `onMetering` runs ten times a second, with `decibels` from -160 (no signal) to 0. When the system
 * interrupts the recording, the calls either stop or report no signal. On iOS they also stop while
 * the user scrolls.
 *
 * @typedef {object} Recorder
 * @property {{ extension: string, contentType: string }} format
 * @property {(path: string, onMetering: (metering: { positionMs: number, decibels: number }) => void) => Promise<void>} startRecording
 *   Records to `path` in Files. The file stays playable if the app is killed.
 * @property {() => Promise<boolean>} checkIsRecording May drop an instant of audio, so call it rarely.
 * @property {() => Promise<void>} stopRecording
 */

/**
 * @typedef {object} Player
 * @property {(uri: string, options: { startSeconds?: number, onProgress: (progress: { positionSeconds: number, durationSeconds: number }) => void, onEnd: () => void }) => Promise<void>} startPlayback
 *   Plays a local file or a signed URL, and stops whatever was playing. Resolves once it has loaded.
 * @property {() => Promise<void>} pausePlayback Keeps the file loaded for the next `startPlayback`.
 * @property {() => Promise<void>} stopPlayback Releases the file.
 */

/**
 * Images are resized and re-encoded as JPEG, which removes their location data. Cancelling gives [].
 *
 * @typedef {object} Photos
 * @property {(maxCount: number, options?: { keepsPng: boolean }) => Promise<{ uri: string }[]>} pickPhotos
 *   `keepsPng` re-encodes a PNG as PNG, because Android turns transparency black in a JPEG.
 * @property {() => Promise<{ uri: string }[]>} takePhoto
 */

/**
 * @typedef {object} Notifications
 * @property {() => Promise<boolean>} requestPermission
 * @property {(notification: { id: string, title: string, body: string, date: Date }) => Promise<void>} scheduleNotification
 *   Replaces a scheduled notification that has the same id.
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {(ids: string[]) => Promise<void>} cancelNotifications
 */

/**
 * @typedef {object} SubscriptionService
 * @property {() => Promise<object>} getStatus
 * @property {() => Promise<void>} subscribe
 * @property {() => Promise<void>} manage
 */

export {};
