/** The screen, with its params, where the record of a refused edit can be corrected. */
export function formOfEdit({ resource, recordId, vehicleId, fields }) {
  const documentId = resource === 'documents' ? recordId : fields.documentId;
  const serviceId = resource === 'service-records' ? recordId : fields.serviceRecordId;
  if (resource === 'vehicles') return ['VehicleForm', { vehicleId }];
  if (resource === 'reminders') return ['ReminderForm', { vehicleId, reminderId: recordId }];
  if (resource === 'assignments') return ['AssignmentForm', { vehicleId, id: recordId }];
  if (resource === 'faults') return ['Fault', { id: recordId }];
  if (resource === 'offered-papers') return ['OfferedPaper', { id: recordId }];
  if (resource === 'expenses' || resource === 'hand-ins') return ['MoneyForm', { id: recordId }];
  if (resource === 'rates' || resource === 'excused-days')
    return ['Terms', { resource, id: recordId }];
  if (documentId) return ['DocumentForm', { vehicleId, documentId }];
  if (serviceId) return ['ServiceRecordForm', { vehicleId, recordId: serviceId }];
  return ['VehicleDetail', { vehicleId }];
}
