import { native, onDevice } from '../../support/device';

/** For tests: the connection, and the addresses that the real module would have probed. */
export const system = onDevice('netinfo', () => ({ isConnected: true, probed: [] }));

let reachabilityShouldRun = () => true;

export default {
  configure(configuration) {
    reachabilityShouldRun = configuration.reachabilityShouldRun ?? (() => true);
  },
  refresh: native(() => {
    const { isConnected, probed } = system;
    if (isConnected && reachabilityShouldRun()) probed.push('clients3.google.com');
    // With the probe switched off, iOS and the web report this as false even when online.
    return { isConnected, isInternetReachable: false };
  }),
};
