/** The screen, with its params, where the record of a refused edit can be corrected. */
export function formOfEdit({ resource, recordId, vehicleId, fields }) {
  switch (resource) {
    case 'vehicles':
      return ['VehicleForm', { vehicleId }];
    case 'documents':
    case 'document-pages':
      return ['DocumentForm', { vehicleId, documentId: fields.documentId ?? recordId }];
    case 'service-records':
    case 'receipts':
      return ['ServiceRecordForm', { vehicleId, recordId: fields.serviceRecordId ?? recordId }];
    default:
      return ['VehicleDetail', { vehicleId }];
  }
}
