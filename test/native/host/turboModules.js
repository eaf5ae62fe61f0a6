import { WINDOW } from './screen';
import { answering, lenient } from './stubs';

/** Modules that only have to exist. */
const SILENT = [
  'BlobModule',
  'ImageLoader',
  'KeyboardObserver',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'NativeDOMCxx',
  'NativeReactNativeFeatureFlagsCxx',
  'Networking',
  'RNGestureHandlerModule',
  'RNSModule',
  'SoundManager',
  'WebSocketModule',
  ...[
    'Camera',
    'GeoJSONSource',
    'Images',
    'Location',
    'Log',
    'MapView',
    'Network',
    'Offline',
    'StaticMap',
    'TransformRequest',
    'VectorSource',
  ].map((name) => `MLRN${name}Module`),
];

const constants = (values) => ({ getConstants: () => values });

/** React Native's modules and those of the libraries that are not Expo's. */
export function createTurboModules(platform, complain) {
  const modules = {
    ...Object.fromEntries(SILENT.map((name) => [name, {}])),
    AppState: constants({ initialAppState: 'active' }),
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: { reportException: ({ message }) => complain(message) },
    [platform === 'ios' ? 'LinkingManager' : 'IntentAndroid']: { getInitialURL: answering(null) },
    NativeMicrotasksCxx: { queueMicrotask: (task) => void Promise.resolve().then(task) },
    PlatformConstants: constants({
      Version: 36,
      osVersion: '26.0',
      reactNativeVersion: { minor: 86 },
    }),
    RNCNetInfo: { getCurrentState: answering({ type: 'none', isConnected: false }) },
    RNLocalize: {
      getLocales: () => [{ languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' }],
    },
    RNSkiaModule: {},
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    StatusBarManager: {},
    ...(platform === 'android' && {
      NotifeeApiModule: {
        ...constants({ ANDROID_API_LEVEL: 36 }),
        cancelAllNotificationsWithIds: answering(),
        createChannel: answering(),
        createTriggerNotification: answering(),
        displayNotification: answering(),
        getNotificationSettings: answering({ authorizationStatus: 1, android: {} }),
        isBatteryOptimizationEnabled: answering(true),
        isChannelBlocked: answering(false),
      },
      PermissionsAndroid: { checkPermission: answering(true) },
    }),
  };
  return Object.fromEntries(
    Object.entries(modules).map(([name, members]) => [
      name,
      lenient({ ...constants({}), ...members }),
    ]),
  );
}
