import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

export const CACHE_DIRECTORY = 'file:///cache';
/** Expo Go's own cache on Android, which is outside the app's directories. */
export const EXPO_GO_CACHE_DIRECTORY = 'file:///expo-go/cache';

/** The state of the simulated phone. The native module mocks read it, and tests set it. */
export const phone = new EventEmitter().setMaxListeners(0);

export function resetPhone() {
  Object.assign(phone, {
    address: randomUUID(),
    isConnected: true,
    networkType: 'wifi',
    isMotionReduced: true,
    languageCodes: ['en'],
    /** Requests whose URL matches fail. `lostResponses` reach the server first, and `stalledRequests` never end. */
    blockedRequests: null,
    lostResponses: null,
    stalledRequests: null,
    /** Requests whose URL matches get the status 500. */
    failingRequests: null,
    heldRequests: null,
    requestedUrls: [],
    files: new Map(),
    documentDirectory: 'file:///container-1/Documents',
    isExpoGo: true,
    isDiskFull: false,
    /** The error with which a native function rejects, by function name. */
    nativeErrors: {},
    bitmaps: [],
    imageDiskCacheUris: [],
    /** A promise that keeps the share sheet open until it resolves. */
    shareSheetDismissal: null,
    isCalendarGranted: true,
    calendarAction: 'saved',
    isCameraGranted: true,
    notificationPermission: { granted: false, canAskAgain: true },
    launchNotification: null,
    launchUrl: null,
    pickerResult: null,
    pendingPickerResult: null,
    openedUrls: [],
    webViewMessages: [],
    sharedFiles: [],
    calendarEvents: [],
    channels: [],
    channelNames: {},
    channelError: null,
    /** Local notifications by identifier. `scheduledCount` includes those that were replaced or cancelled. */
    scheduledNotifications: new Map(),
    presentedNotifications: new Map(),
    scheduledCount: 0,
    isBackgroundRestricted: false,
    taskExecutors: new Map(),
    registeredTasks: new Set(),
  });
}

export const getNetworkState = () => ({
  isConnected: phone.isConnected,
  type: phone.isConnected ? phone.networkType : 'none',
});

export function setNetworkType(networkType) {
  phone.networkType = networkType;
  phone.emit('connectivity', getNetworkState());
}

export function setConnected(isConnected) {
  phone.isConnected = isConnected;
  phone.emit('connectivity', getNetworkState());
}

/** Delays each request whose URL matches `pattern` until the returned function is called. */
export function holdRequests(pattern) {
  let releaseRequests;
  phone.heldRequests = { pattern, released: new Promise((resolve) => (releaseRequests = resolve)) };
  return releaseRequests;
}

export const createNotificationResponse = (data) => ({
  notification: { date: 0, request: { identifier: randomUUID(), content: { data } } },
});

export const tapNotification = (data) => phone.emit('notification-tap', createNotificationResponse(data));

export const createNativeError = (code) => Object.assign(new Error(`Native call failed: ${code}`), { code });

export function throwNativeError(functionName) {
  if (phone.nativeErrors[functionName]) throw phone.nativeErrors[functionName];
}

/** Records a native bitmap, which holds memory until it is released. */
export function createBitmap(size) {
  const bitmap = { ...size, isReleased: false, release: () => (bitmap.isReleased = true) };
  phone.bitmaps.push(bitmap);
  return bitmap;
}

export function writeFile(uri, bytes) {
  if (phone.isDiskFull) throw new Error('write failed: ENOSPC (No space left on device)');
  phone.files.set(uri, Buffer.from(bytes));
}

/** Adds a file to the cache directory, where pickers leave theirs, and returns its URI. */
export function addCacheFile(bytes) {
  const uri = `${CACHE_DIRECTORY}/${randomUUID()}`;
  writeFile(uri, bytes);
  return uri;
}

/** Does what iOS does to an app's container on update, and purges the cache directory. */
export function moveDocumentDirectory() {
  const documentEntries = [...phone.files].filter(([uri]) => uri.startsWith(phone.documentDirectory));
  phone.files = new Map(
    documentEntries.map(([uri, bytes]) => [uri.replace('container-1', 'container-2'), bytes]),
  );
  phone.documentDirectory = phone.documentDirectory.replace('container-1', 'container-2');
}

export function subscribeToPhone(eventName, listener) {
  phone.on(eventName, listener);
  return { remove: () => phone.off(eventName, listener) };
}

resetPhone();

export function createPickerResult(photoCount, size = { width: 3024, height: 4032 }) {
  return { assets: Array.from({ length: photoCount }, () => ({ uri: addCacheFile(JSON.stringify(size)) })) };
}
