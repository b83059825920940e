export const ROLE_ICONS = {
  owner: 'car-sport-outline',
  garage: 'construct-outline',
  mechanic: 'build-outline',
  driver: 'speedometer-outline',
  yard: 'grid-outline',
  supplier: 'cube-outline',
  responder: 'medkit-outline',
  admin: 'shield-checkmark-outline',
};
