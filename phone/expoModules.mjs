// Stand-ins for the native side of Expo's modules and the app's own. SQL is real, on sql.js.
import { randomFillSync, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { accepting } from './reactNativeModules.mjs';

const resolving = (...names) => Object.fromEntries(names.map((name) => [name, async () => undefined]));

class EventEmitter {
  __expo_module_name__ = 'stand-in';
  listeners = new Map();
  emit(event, payload) {
    this.listeners.forEach((wanted, listener) => wanted === event && listener(payload));
  }
  addListener(event, listener) {
    this.listeners.set(listener, event);
    return { remove: () => this.listeners.delete(listener) };
  }
}

function sqlite({ database, untimed }) {
  return {
    defaultDatabaseDirectory: '/documents/SQLite',
    ...resolving('ensureDatabasePathExistsAsync'),
    NativeDatabase: class {
      initAsync = async () => undefined;
      closeAsync = async () => undefined;
      execAsync = async (source) => void untimed(() => database.exec(source));
      prepareAsync = async (statement, source) => void (statement.source = source);
    },
    NativeStatement: class {
      async runAsync(_database, params) {
        [this.result] = untimed(() => database.exec(this.source, Object.values(params)));
        return {
          lastInsertRowId: 0,
          changes: database.getRowsModified(),
          firstRowValues: this.result?.values[0] ?? [],
        };
      }
      stepAsync = async () => this.result?.values.splice(1, 1)[0] ?? null;
      getColumnNamesAsync = async () => this.result?.columns ?? [];
      finalizeAsync = async () => undefined;
    },
  };
}

function fileSystem({ files }) {
  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
    create() {}
    get exists() {
      return [...files.keys()].some((uri) => uri.startsWith(this.uri));
    }
    delete() {
      for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
    }
  }
  return {
    documentDirectory: 'file:///documents/',
    cacheDirectory: 'file:///cache/',
    FileSystemDirectory: class extends Entry {},
    FileSystemFile: class extends Entry {
      get size() {
        return files.get(this.uri).length;
      }
      text = async () => files.get(this.uri);
      write = (text) => void files.set(this.uri, text);
    },
    FileSystemUploadTask: class {},
    FileSystemDownloadTask: class {},
  };
}

function notifications(device) {
  const { scheduled } = device;
  const granted = async () => ({ status: 'granted' });
  return {
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
      scheduleNotificationAsync: async (identifier, content, trigger) =>
        void scheduled.set(identifier, { identifier, content, trigger }),
      cancelScheduledNotificationAsync: async (identifier) => void scheduled.delete(identifier),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () =>
        device.tappedNotification && {
          actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
          notification: { date: device.clock.now, request: device.tappedNotification },
        },
      clearLastNotificationResponse: () => void (device.tappedNotification = null),
    },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: granted, requestPermissionsAsync: granted },
    ExpoNotificationChannelManager: { setNotificationChannelAsync: async (_id, channel) => channel },
    ExpoNotificationPresenter: resolving('dismissAllNotificationsAsync'),
    NotificationsServerRegistrationModule: resolving('getRegistrationInfoAsync'),
  };
}

const LOCALE = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'GBP',
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
};
export const PICKED_FILE = 'file:///cache/DocumentPicker/chosen';

export function expoGlobal(device) {
  const modules = {
    ...notifications(device),
    ExpoSQLite: sqlite(device),
    FileSystem: fileSystem(device),
    ExpoDocumentPicker: { getDocumentAsync: async () => ({ assets: [{ uri: PICKED_FILE }] }) },
    ExpoPrint: { Orientation: {}, print: async ({ html }) => void device.printed.push(html) },
    ExpoCrypto: { getRandomValues: randomFillSync },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoFontLoader: { getLoadedFonts: () => [], ...resolving('loadAsync') },
    ExpoAsset: { downloadAsync: async (uri) => uri },
    ExpoSplashScreen: { ...resolving('preventAutoHideAsync'), ...accepting('hide') },
    ExpoLocalization: {
      getLocales: () => [LOCALE],
      getCalendars: () => [{ timeZone: 'UTC', firstWeekday: 2, uses24hourClock: true }],
    },
    ExponentConstants: {
      manifest: JSON.stringify(
        JSON.parse(readFileSync(new URL('../app.json', import.meta.url), 'utf8')).expo,
      ),
      executionEnvironment: 'bare',
    },
    ExpoLocalAuthentication: {
      authenticateAsync: async () => ({ success: device.isOwnerPresent, error: 'user_cancel' }),
      ...resolving('cancelAuthenticate'),
    },
    DevicePrivacy:
      device.platform === 'ios'
        ? resolving('excludeFromBackup', 'expectPrompt', 'dismissSystemSheets')
        : null,
    StoreBilling: {
      manageUrl: 'https://store.example/subscriptions',
      getProducts: async (...ids) => ids.flat().map((id) => ({ id, price: '£19.99' })),
      getPurchases: async () =>
        device.ownsLifetime
          ? [{ productId: 'full_access_lifetime', state: 'purchased', finished: true }]
          : [],
    },
    ExpoGo: null,
    ExpoUpdates: null,
  };
  return {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: { colors: true }, directEventTypes: {} }),
    modules: device.registry(modules, (module) => Object.assign(new EventEmitter(), module)),
  };
}
