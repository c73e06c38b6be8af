// Runs Metro's release bundle for iOS or Android in Node, over a stand-in for the native side. Time is simulated.
import { withGlobal } from '@sinonjs/fake-timers';
import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { createContext, runInContext, Script } from 'node:vm';
import initSqlJs from 'sql.js';

import { expoGlobal } from './expoModules.mjs';
import { reactNativeModules } from './reactNativeModules.mjs';
import { createScreen } from './screen.mjs';

export const { Database } = await initSqlJs();

const WITHOUT_WHAT_HERMES_LACKS = readFileSync(
  new URL('../tests/support/hermes.js', import.meta.url),
  'utf8',
);
const ERROR_LEVEL = 2;

/** What a phone keeps from one launch to the next, and what the tests read off it. */
export function createDevice(options) {
  const device = {
    width: 390,
    height: 844,
    insets: { top: 24, bottom: options.platform === 'ios' ? 34 : 48 },
    fontScale: 1,
    colorScheme: 'light',
    isRightToLeft: false,
    bundle: `.expo/phone/${options.platform}.js`,
    clock: { now: Date.now() },
    database: new Database(),
    files: new Map(),
    savedFiles: [],
    printed: [],
    scheduled: new Map(),
    tappedNotification: null,
    ownsLifetime: false,
    isOwnerPresent: true,
    spoken: [],
    errors: [],
    counts: { views: 0, renders: 0, untimedMs: 0 },
    ...options,

    later: (job) => device.clock.setTimeout(job),

    /** Work that a phone does in native code, which the benchmark leaves out. */
    untimed(job) {
      const [began, before] = [performance.now(), device.counts.untimedMs];
      try {
        return job();
      } finally {
        device.counts.untimedMs = before + performance.now() - began;
      }
    },

    /** A call that the stand-in does not know is an error, even if the app catches it. */
    strict: (owner, known) =>
      new Proxy(known, {
        get(target, name) {
          if (name in target || typeof name !== 'string' || /^(then|toJSON|__|\$\$)/.test(name))
            return target[name];
          return () => {
            device.errors.push(`Unknown native call: ${owner}.${name}`);
            throw new Error(device.errors.at(-1));
          };
        },
      }),

    registry(modules, prepare = (module) => module) {
      const made = {};
      return new Proxy(
        {},
        {
          get: (_, name) =>
            modules[name] === null
              ? undefined
              : (made[name] ??= device.strict(name, prepare(modules[name] ?? {}))),
        },
      );
    },

    /** Lets this much time pass, and everything run that falls in it. */
    async wait(milliseconds) {
      let hasPassed = false;
      device.clock.setTimeout(() => (hasPassed = true), milliseconds);
      for (await setImmediate(); !hasPassed; await setImmediate()) device.clock.next();
    },

    /** Starts a new process, on whatever the last one stored. Loading the code is not timed: a phone maps bytecode. */
    async launch(globals = {}) {
      const [context, script] = device.untimed(() => [
        createProcess(device, globals),
        new Script(readFileSync(device.bundle, 'utf8'), { filename: device.bundle }),
      ]);
      script.runInContext(context);
      context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
      await device.wait(1000);
    },
  };
  return device;
}

function createProcess(device, globals) {
  const callable = {};
  const timers = {
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    requestAnimationFrame() {},
    cancelAnimationFrame() {},
  };
  const context = createContext({ ...timers, TextEncoder, ...globals });
  const global = runInContext(
    `{${WITHOUT_WHAT_HERMES_LACKS}}; globalThis.global = globalThis.window = globalThis`,
    context,
  );
  device.clock = withGlobal(global).install({
    now: device.clock.now,
    toFake: ['Date', ...Object.keys(timers)],
  });
  device.screen = createScreen(device);
  device.send = (event, payload) => callable.RCTDeviceEventEmitter().emit(event, payload);
  return Object.assign(context, {
    expo: expoGlobal(device),
    nativeModuleProxy: device.registry(reactNativeModules(device, device.screen)),
    nativeFabricUIManager: device.strict('The renderer', device.screen.manager),
    nativePerformanceNow: () => device.clock.now,
    nativeLoggingHook: (message, level) => level >= ERROR_LEVEL && device.errors.push(message),
    __nativeComponentRegistry__hasComponent: () => true,
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker() {},
      getRuntimeProperties: () => ({}),
    },
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$registerCallableModule: (name, load) => (callable[name] = load),
  });
}
