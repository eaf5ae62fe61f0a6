/**
 * Runs a phone's exported bundle on Node. All of its JavaScript is real, the libraries' included.
 * Only what is native on a phone is stood in for, and that agrees to everything.
 */
import { readFileSync } from 'node:fs';
import vm from 'node:vm';

import { createExpo } from './expoModules';
import { createScreen } from './screen';
import { anything } from './stubs';
import { createTurboModules } from './turboModules';

/** What Node may have, and Hermes lacks or cannot be counted on for. */
const NOT_IN_HERMES = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'ArrayBuffer.prototype.transfer',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
  'globalThis.SharedArrayBuffer',
  'globalThis.WebAssembly',
];

const WARNING = 2;

/** Needs Jest's fake timers. */
export function launch({ platform, bundle, assetFolder }) {
  const complaints = [];
  const complain = (message) => void complaints.push(message);
  const screen = createScreen();
  const expo = createExpo(platform, assetFolder);
  const turboModules = createTurboModules(platform, complain);
  const context = vm.createContext({
    ...{ Date, TextEncoder, setTimeout, clearTimeout, setInterval, clearInterval },
    requestAnimationFrame: (callback) => setTimeout(() => callback(Date.now()), 16),
    cancelAnimationFrame: clearTimeout,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$registerCallableModule: () => {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: screen.uiManager,
    nativeLoggingHook: (message, level) => level >= WARNING && complain(message),
    nativeModuleProxy: turboModules,
    expo,
    SkiaApi: anything(),
    SkiaViewApi: { setJsiProperty: jest.fn() },
  });
  vm.runInContext(NOT_IN_HERMES.map((name) => `delete ${name};`).join(''), context);
  vm.runInContext(readFileSync(bundle, 'utf8'), context, { filename: bundle });

  return {
    complaints,
    screen,
    native: { ...turboModules, ...expo.modules, SkiaViewApi: context.SkiaViewApi },
    open: () => context.RN$AppRegistry.runApplication('main', { rootTag: 1, fabric: true }),
  };
}
