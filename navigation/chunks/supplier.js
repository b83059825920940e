export default {
  PartForm: () => require('../../screens/supplier/PartFormScreen'),
  SupplierOrders: () => require('../../screens/supplier/SupplierOrdersScreen'),
  SupplierParts: () => require('../../screens/supplier/SupplierPartsScreen'),
};
