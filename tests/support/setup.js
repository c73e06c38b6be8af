// Stands in for the phone. SQLite, notifications, files, the lock, the pickers and NetInfo are replaced at their
// native modules, so their JavaScript runs. Crypto, localization, sharing and the document picker are replaced whole.
import './hermes';
import 'react-native-gesture-handler/jestSetup';

import { __resetMockFileSystem } from 'expo-file-system/mocks/FileSystem';
import * as fc from 'fast-check';

import { device, workPicker } from './native/device';
import { nativeModules, notifications } from './native/notifications';
import { sqlite } from './native/sqlite';
import { appStore } from './native/store';

const asDefault = (value) => ({ __esModule: true, default: value });

jest.doMock('expo-sqlite/build/ExpoSQLite', () => asDefault(require('./native/sqlite').nativeModule));
jest.doMock('expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
for (const [name, module] of Object.entries(nativeModules)) {
  jest.doMock(`expo-notifications/build/${name}`, () => asDefault(module));
}
jest.doMock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.doMock('@/modules/store-billing', () => require('./native/store'));
globalThis.expo.modules.DevicePrivacy = {
  excludeFromBackup: async (uri) => void device.excludedFromBackup.push(uri),
  expectPrompt: async (isExpected) => void device.nativeCalls.push(`expectPrompt ${isExpected}`),
  dismissSystemSheets: async () => void device.nativeCalls.push('dismissSystemSheets'),
};

jest.doMock('@/utils/log', () => ({ logError: (_what, error) => void device.log.push(error) }));
jest.doMock('expo-crypto', () => ({
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));
jest.doMock('expo-localization', () => ({
  getLocales: () => [device.locale],
  useLocales: () => [device.locale],
  getCalendars: () => [device.calendar],
  useCalendars: () => [device.calendar],
}));
jest.doMock('expo-print/build/ExponentPrint', () =>
  asDefault({
    async print({ html }) {
      if (device.printError) throw Object.assign(new Error('Not printed'), { code: device.printError });
      device.printed.push(html);
    },
  }),
);
jest.doMock('expo-sharing', () => ({
  shareAsync: async (uri) =>
    void device.shared.push({ uri, text: new (require('expo-file-system').File)(uri).textSync() }),
}));
jest.doMock('expo-local-authentication/build/ExpoLocalAuthentication', () =>
  asDefault({
    getEnrolledLevelAsync: async () => Number(device.hasPasscode),
    cancelAuthenticate: async () => void device.nativeCalls.push('cancelAuthenticate'),
    async authenticateAsync() {
      device.nativeCalls.push('authenticate');
      device.timesAsked += 1;
      const noPasscode = process.env.EXPO_OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';
      const error = device.hasPasscode ? await device.unlockError : noPasscode;
      if (error instanceof Error) throw error;
      return { success: !error, error };
    },
  }),
);
jest.doMock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  async saveDocuments({ sourceUris: [uri], fileName: name }) {
    if (device.saveAs === 'cancelled')
      throw Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
    if (device.saveAs === 'full') return [{ error: 'No space left' }];
    device.saved.push({ name, text: new (require('expo-file-system').File)(uri).textSync() });
    return [{ error: null }];
  },
}));
jest.doMock('expo-document-picker', () => ({
  async getDocumentAsync() {
    if (device.chooses === null) return { canceled: true, assets: null };
    const { File, Paths } = require('expo-file-system');
    const copy = new File(Paths.cache, 'DocumentPicker', 'chosen');
    copy.create({ intermediates: true });
    copy.write(device.chooses);
    return { canceled: false, assets: [{ uri: copy.uri }] };
  },
}));

for (const [name, action] of Object.entries({ Date: 'dateSetAction', Time: 'timeSetAction' })) {
  const dialog = {
    open: async ({ value, timeZoneName, maximumDate }) => ({
      action,
      ...workPicker(value, timeZoneName, maximumDate),
    }),
    dismiss: async () => true,
  };
  for (const style of ['', 'Material']) {
    jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${style}${name}Picker`, () =>
      asDefault(dialog),
    );
  }
}

// As on iOS, the state says nothing of reachability, which is what makes NetInfo probe by default.
const netInfo = {
  getCurrentState: async () => ({ type: device.online ? 'wifi' : 'none', isConnected: device.online }),
  configure() {},
  addListener() {},
  removeListeners() {},
};
jest.doMock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => asDefault(netInfo));

jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: device.listHeight }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: device.listHeight }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

fc.configureGlobal({ seed: 20270106 });

afterEach(() => {
  sqlite.beforeStatement = null;
  sqlite.kill();
  __resetMockFileSystem();
  [device, notifications, appStore].forEach((part) => part.reset());
  globalThis.setTimeZone('UTC');
});
