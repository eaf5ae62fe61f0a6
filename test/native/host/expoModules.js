import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { DatabaseSync } from '@photostructure/sqlite';

import { answering, lenient } from './stubs';

class EventEmitter {
  listeners = {};
  addListener(name, listener) {
    (this.listeners[name] ??= new Set()).add(listener);
    return { remove: () => this.listeners[name].delete(listener) };
  }
  removeAllListeners(name) {
    this.listeners[name]?.clear();
  }
  emit(name, event) {
    for (const listener of this.listeners[name] ?? []) listener(event);
  }
}

/** Reads the exported assets, and forgets what is written. */
class FileSystemFile {
  constructor(uri) {
    this.uri = uri;
  }
  get size() {
    return this.bytes().length;
  }
  get md5() {
    return createHash('md5').update(this.bytes()).digest('hex');
  }
  bytes() {
    return readFileSync(fileURLToPath(this.uri));
  }
  open() {
    const handle = {
      readBytes: (length) => this.bytes().subarray(handle.offset, handle.offset + length),
      close() {},
    };
    return handle;
  }
  validatePath() {}
  create() {}
  write() {}
}

class NativeDatabase {
  sqlite = new DatabaseSync(':memory:');
  initAsync() {}
  async execAsync(sql) {
    this.sqlite.exec(sql);
  }
  prepareAsync(statement, sql) {
    statement.prepared = this.sqlite.prepare(sql);
  }
}

class NativeStatement {
  runAsync({ sqlite }, params) {
    [this.first = {}, ...this.rest] = this.prepared.all(...Object.values(params));
    const { changes } = sqlite.prepare('SELECT changes() AS changes').get();
    return { changes, firstRowValues: Object.values(this.first) };
  }
  getColumnNamesAsync = () => Object.keys(this.first);
  getAllAsync = () => this.rest.map(Object.values);
  finalizeAsync() {}
}

class AudioPlayer extends EventEmitter {
  play() {
    this.emit('playbackStatusUpdate', { didJustFinish: true });
  }
  release() {}
}

function createWidgets() {
  const running = [];
  const activity = { update: answering(), end: async () => running.pop() };
  class LiveActivityFactory {
    getInstances = () => running;
    start = () => (running[0] = activity);
  }
  return { LiveActivityFactory, activity };
}

/** The `expo` global, with the modules that are linked on that platform. */
export function createExpo(platform, assetFolder) {
  const granted = answering({ status: 'granted', granted: true });
  const definitions = {
    ExpoAsset: { downloadAsync: (_url, md5) => pathToFileURL(path.join(assetFolder, md5)).href },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoKeepAwake: {},
    ExpoLocation: {
      getBackgroundPermissionsAsync: granted,
      getForegroundPermissionsAsync: granted,
      hasServicesEnabledAsync: answering(true),
      hasStartedLocationUpdatesAsync: answering(false),
    },
    ExponentConstants: { manifest: { version: '1.0.0' } },
    ExpoPrint: {},
    ExpoSharing: { shareAsync: answering() },
    ExpoSQLite: { NativeDatabase, NativeStatement, defaultDatabaseDirectory: '/SQLite' },
    ExpoTaskManager: { EVENT_NAME: 'TaskManager.executeTask' },
    FileSystem: {
      FileSystemFile,
      FileSystemDirectory: FileSystemFile,
      cacheDirectory: 'file:///cache/',
    },
    ...(platform === 'ios' && {
      ExpoAudio: { AudioPlayer, AudioRecorder: class {} },
      ExpoSpeech: {
        getVoices: answering([{ identifier: 'Daniel', language: 'en-GB' }]),
        speak: jest.fn((id) => modules.ExpoSpeech.emit('Exponent.speakingDone', { id })),
      },
      ExpoUI: {},
      ExpoWidgets: createWidgets(),
    }),
    ...(platform === 'android' && {
      ExpoNavigationBar: {},
      InCarBadge: { isAllowed: answering(true), hide: answering() },
      InCarGuidance: {
        listEngines: answering(['com.google.android.tts']),
        listVoices: answering([{ name: 'en-gb-local', language: 'en', country: 'GB' }]),
        speak: answering('spoken'),
        stop: answering(),
      },
      InCarPower: { stayAwake: answering(), rest: answering(), doesSaverStopGps: answering(false) },
    }),
  };
  const modules = Object.fromEntries(
    Object.entries(definitions).map(([name, members]) => [
      name,
      lenient(Object.assign(new EventEmitter(), { __expo_module_name__: name }, members)),
    ]),
  );
  return {
    modules,
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
  };
}
