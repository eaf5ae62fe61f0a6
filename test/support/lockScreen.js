/** The live display as a driver sees it, in the same terms on both phones. */

const joined = (...parts) => parts.filter(Boolean).join(' · ').replaceAll('\u00A0', ' ');

function liveActivities() {
  const { system } = require('expo-widgets');
  const textOf = (face) =>
    joined(
      ...((face.lead?.kind ?? 'average') === 'average'
        ? [face.title, face.average, face.warning, face.advice]
        : [
            (face.lead.kind === 'hold' ? '↓ ' : '') + face.advice,
            face.title,
            face.warning,
            face.average,
          ]),
      face.distance?.long,
      face.limitLabel,
      face.footnote,
    );
  return {
    system,
    allow: (isAllowed) => void (system.isEnabled = isAllowed),
    get showing() {
      return system.activities
        .filter(({ state }) => state !== 'dismissed')
        .map(({ state, props, staleAt }) => ({
          text: textOf(staleAt <= Date.now() ? props.stale : props.fresh),
          isOngoing: state === 'active',
        }));
    },
    get updates() {
      return system.updates.map(({ at, props, staleAt }) => ({
        at,
        staleAt,
        text: textOf(props.fresh),
      }));
    },
  };
}

function notifications() {
  const { system } = require('react-native-notify-kit');
  const textOf = ({ title, body, subtitle }) => joined(title, body, subtitle);
  return {
    system,
    allow: (isAllowed) => void (system.isGranted = isAllowed),
    get showing() {
      return system.shade.map((each) => ({ text: textOf(each), isOngoing: each.android.ongoing }));
    },
    get updates() {
      return system.updates.map(({ at, notification }) => ({
        at,
        staleAt: at + notification.android.timeoutAfter,
        text: textOf(notification),
      }));
    },
  };
}

/**
 * `showing` is what is on it now, as `{ text, isOngoing }`; `updates` is all that the app drew, as
 * `{ at, staleAt, text }`. `allow` is the switch in the system's settings, and `system.fault` makes
 * the native side fail or hang.
 */
export const createLockScreen = () =>
  require('react-native').Platform.OS === 'ios' ? liveActivities() : notifications();
