export const PROVIDER_ICONS = {
  garage: 'construct-outline',
  driver: 'car-outline',
  yard: 'business-outline',
  supplier: 'cube-outline',
  responder: 'medkit-outline',
};
