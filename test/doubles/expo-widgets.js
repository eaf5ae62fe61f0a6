import { device, isInForeground, native, onDevice } from '../support/device';

const MAX_AGE_MS = 8 * 3_600_000;
const MAX_STATE_BYTES = 4096;
const { process: ownProcess } = device;

/** For tests: ActivityKit's side. */
export const system = onDevice('liveActivities', () => ({
  isEnabled: true,
  /** 'fails' or 'hangs'. */
  fault: null,
  /** The layout as the build leaves it: a function's source. */
  layout: null,
  /** Every activity ever started. `state` is 'active', 'ended' (still on show) or 'dismissed'. */
  activities: [],
  /** Every start and update: `{ at, props, staleAt }`. */
  updates: [],
}));

const refusal = (code, message) => Object.assign(new Error(message), { code });
const isActive = ({ state, startedAt }) =>
  state === 'active' && Date.now() - startedAt < MAX_AGE_MS;
const fits = (name, props) =>
  Buffer.byteLength(JSON.stringify({ name, props: JSON.stringify(props) })) <= MAX_STATE_BYTES;

function draw(activity, props, staleDate) {
  const update = { props: JSON.parse(JSON.stringify(props)), staleAt: staleDate?.getTime() };
  Object.assign(activity, update);
  system.updates.push({ at: Date.now(), ...update });
}

function handleOf(activity) {
  const whileListed = (implementation) =>
    native((...args) => {
      if (system.fault === 'hangs') return new Promise(() => {});
      if (system.fault || activity.state === 'dismissed') {
        throw refusal('ERR_LIVE_ACTIVITY_NOT_FOUND', "Can't find live activity");
      }
      return implementation(...args);
    });
  return {
    update: whileListed((props, staleDate) => {
      if (isActive(activity) && fits(activity.name, props)) draw(activity, props, staleDate);
    }),
    end: whileListed((policy, props) => {
      if (props && isActive(activity)) Object.assign(activity, { props, staleAt: undefined });
      activity.state = policy === 'immediate' ? 'dismissed' : 'ended';
    }),
  };
}

export function createLiveActivity(name, layout) {
  if (typeof layout !== 'string') throw new TypeError("The layout lacks the 'widget' directive.");
  system.layout = layout;
  return {
    start(props, _url, staleDate) {
      if (!system.isEnabled) {
        throw refusal('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED', 'Live Activities are not supported');
      }
      if (
        system.fault === 'fails' ||
        !ownProcess.isAlive ||
        !isInForeground() ||
        !fits(name, props)
      ) {
        throw refusal('ERR_START_LIVE_ACTIVITY', 'Failed to start live activity');
      }
      const activity = { name, state: 'active', startedAt: Date.now() };
      system.activities.push(activity);
      draw(activity, props, staleDate);
      return handleOf(activity);
    },
    getInstances: () =>
      system.activities.filter((each) => each.name === name && isActive(each)).map(handleOf),
  };
}
