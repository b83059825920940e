// A browser cannot notify later without a push vendor. There, SMS and e-mail reach a closed app.
import { create } from 'zustand';

const nothing = () => {};

export const useSystemPermission = create(() => null);

export const systemNotifier = {
  registerDevice: async () => {},
  schedule: nothing,
  cancel: nothing,
  scheduledIds: () => [],
  clear: nothing,
  onTap: () => nothing,
};
