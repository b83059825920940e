export default {
  AdminApplication: () => require('../../screens/admin/AdminApplicationScreen'),
  AdminQueue: () => require('../../screens/admin/AdminQueueScreen'),
};
