import { device, subscribe } from '../device';

const state = () => ({
  type: device.online ? 'cellular' : 'none',
  isConnected: device.online,
  isInternetReachable: device.online,
});

export default {
  configure() {},
  fetch: async () => state(),
  addEventListener(listener) {
    listener(state());
    return subscribe('network', () => listener(state())).remove;
  },
};
