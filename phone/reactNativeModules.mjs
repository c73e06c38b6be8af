// Stand-ins for the native modules of React Native and its libraries. Null marks one that a release build lacks.
export const accepting = (...names) => Object.fromEntries(names.map((name) => [name, () => undefined]));

const withConstants = (constants, methods) => ({ ...constants, getConstants: () => constants, ...methods });
const LISTENERS = accepting('addListener', 'removeListeners');

export function reactNativeModules(device, screen) {
  const { platform, width, height, fontScale } = device;
  const size = { width, height, scale: 3, fontScale };
  const insets = { left: 0, right: 0, ...device.insets };
  const animated = {
    ...LISTENERS,
    ...accepting('createAnimatedNode', 'dropAnimatedNode', 'connectAnimatedNodes', 'disconnectAnimatedNodes'),
    ...accepting('connectAnimatedNodeToView', 'disconnectAnimatedNodeFromView', 'restoreDefaultValues'),
    ...accepting('addAnimatedEventToView', 'removeAnimatedEventFromView', 'setAnimatedNodeValue', 'getValue'),
    ...accepting('startOperationBatch', 'finishOperationBatch', 'stopAnimation'),
    ...accepting('startListeningToAnimatedNodeValue', 'stopListeningToAnimatedNodeValue'),
    queueAndExecuteBatchedOperations: undefined,
    startAnimatingNode: (_id, _tag, { toValue }, end) =>
      device.later(() => end({ finished: true, value: toValue, offset: 0 })),
  };
  const announceForAccessibility = (text) => void device.spoken.push(text);
  const keepCopy = async ({ sourceUris: [uri] }) => void device.savedFiles.push(device.files.get(uri));

  return {
    PlatformConstants: withConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...(platform === 'ios'
        ? { osVersion: '26.0', systemName: 'iOS', interfaceIdiom: 'phone' }
        : { Version: 36 }),
    }),
    DeviceInfo: withConstants({ Dimensions: { window: size, screen: size } }),
    SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
    AppState: withConstants(
      { initialAppState: 'active' },
      { ...LISTENERS, ...accepting('getCurrentAppState') },
    ),
    Appearance: { ...LISTENERS, getColorScheme: () => device.colorScheme },
    I18nManager: withConstants({ isRTL: device.isRightToLeft }),
    StatusBarManager: withConstants(
      { HEIGHT: insets.top },
      accepting('setStyle', 'setHidden', 'setColor', 'setTranslucent', 'setNetworkActivityIndicatorVisible'),
    ),
    KeyboardObserver: LISTENERS,
    LinkingManager: LISTENERS,
    SoundManager: accepting('playTouchSound'),
    ExceptionsManager: { reportException: ({ message }) => void device.errors.push(message) },
    AccessibilityInfo: { announceForAccessibility, isReduceMotionEnabled: (answer) => answer(false) },
    AccessibilityManager: {
      announceForAccessibility,
      getCurrentReduceMotionState: (answer) => answer(false),
    },
    NativeMicrotasksCxx: { queueMicrotask },
    // Each flag then takes its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true, get: () => () => undefined }),
    NativeDOMCxx: screen.dom,
    NativeAnimatedModule: animated,
    NativeAnimatedTurboModule: animated,
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: { insets, frame: { x: 0, y: 0, width, height } },
    }),
    RNCNetInfo: {
      ...LISTENERS,
      ...accepting('configure'),
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    RNGestureHandlerModule: accepting(
      'install',
      'createGestureHandler',
      'attachGestureHandler',
      'updateGestureHandler',
      'dropGestureHandler',
      'flushOperations',
    ),
    RNDocumentPicker:
      platform === 'ios'
        ? { writeDocuments: (options) => keepCopy(options).then(() => [{ uri: 'file:///saved' }]) }
        : { saveDocument: keepCopy, writeDocuments: async () => [{ uri: 'content://saved' }] },
    RNCDatePicker: {
      open: async ({ timeZoneName }) => ({
        action: 'dateSetAction',
        timestamp: Date.parse(`${device.pickedDay} 12:00 ${timeZoneName}`),
      }),
    },
    BlobModule: null,
    ExpoGo: null,
    ExponentConstants: null,
    ExpoUpdates: null,
    EXDevLauncher: null,
    NativePerformanceCxx: null,
    DevicePrivacy: null,
    NativeUnimoduleProxy: null,
    UIManager: null,
  };
}
