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
 * @property {{ shareFile: (file: { uri: string, fileName: string, contentType: string }) => Promise<void> }} sharing
 * @property {Player} player
 * @property {Photos} photos
 * @property {Notifications} notifications
 * @property {(http: import('../api/createHttp').Http, workspaceId: string) => SubscriptionService} createSubscriptionService
 * @property {React.ComponentType<{ value: Date, isDark: boolean, accentColor: string, onSelect: (date: Date) => void, onDismiss: () => void }>} DatePicker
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
 * only when no response arrives.
 *
 * @typedef {object} FileTransfer
 * @property {(request: { url: string, headers: object, uri: string, fileName: string, contentType: string, fields?: object, onProgress?: (fraction: number) => void }) => Promise<{ status: number, data: object }>} uploadFile
 * @property {(request: { url: string, headers?: object, fileName: string }) => Promise<{ status: number, data: { uri: string } }>} downloadFile
 * @property {() => Promise<void>} deleteDownloads
 */

/**
 * @typedef {object} Player
 * @property {(uri: string, options: { startSeconds?: number, onProgress: (progress: { positionSeconds: number, durationSeconds: number }) => void, onEnd: () => void }) => Promise<void>} startPlayback
 *   Plays a local file or a signed URL, and stops whatever was playing.
 * @property {() => Promise<void>} stopPlayback
 */

/**
 * Images are resized and re-encoded as JPEG, which removes their location data. Cancelling gives [].
 *
 * @typedef {object} Photos
 * @property {(maxCount: number) => Promise<{ uri: string }[]>} pickPhotos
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
