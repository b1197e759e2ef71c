import { listeners } from './listeners';

const changes = listeners();

export const network = {
  connected: true,
  set(isConnected: boolean) {
    network.connected = isConnected;
    return changes.emit({ isConnected });
  },
};

export default {
  configure: () => undefined,
  addEventListener: (listener) => (listener({ isConnected: network.connected }), changes.add(listener)),
};
