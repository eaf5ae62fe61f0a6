/** The iOS module. The app does not link Android's. */
import { isSessionAudible, isSessionDucking } from './expo-audio';
import { native } from '../support/device';
import { sound, speech } from '../support/loudspeaker';

const queue = [];
let cancel;

function speakNext() {
  if (queue.length === 0 || speech.fault) return;
  const [{ text, options }] = queue;
  const { language } = options;
  const phrase = { text, language, at: Date.now(), wasDucked: isSessionDucking() };
  cancel = sound(phrase, isSessionAudible, () => {
    queue.shift();
    speakNext();
    options.onDone?.();
  });
}

const enqueue = native((text, options) => {
  if (queue.push({ text, options }) === 1) speakNext();
});

export function speak(text, options = {}) {
  void enqueue(text, options);
}

export const stop = native(() => {
  cancel?.();
  for (const { options } of queue.splice(0)) if (!speech.fault) options.onStopped?.();
});

export const getAvailableVoicesAsync = native(() => [...speech.voices]);
