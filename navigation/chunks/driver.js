export default {
  DriverHires: () => require('../../screens/driver/DriverHiresScreen'),
  DriverPapers: () => require('../../screens/driver/DriverPapersScreen'),
  DriverProfileForm: () => require('../../screens/driver/DriverProfileFormScreen'),
  MyDriverProfile: () => require('../../screens/driver/MyDriverProfileScreen'),
  OwnLicenceKeeper: () => require('../../components/driver/sharing/OwnLicenceKeeper'),
};
