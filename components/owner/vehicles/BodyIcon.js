import createIconSet from '@expo/vector-icons/createIconSet';
import { useTranslation } from 'react-i18next';
import { BODY_GLYPHS } from '../../../constants/icons';
import { colors } from '../../../constants/theme';
import { bodyOf } from '../../../domain/vehicleBody.js';

// The font is loaded with the first icon, so an owner of cars alone never fetches it.
const Bodies = createIconSet(
  require('../../../assets/fonts/Bodies.json'),
  'Bodies',
  require('../../../assets/fonts/Bodies.ttf'),
);

export function BodyIcon({ vehicle }) {
  const { t } = useTranslation();
  const body = bodyOf(vehicle);
  return (
    <Bodies
      role="img"
      aria-label={t(`vehicles.bodies.${body}`)}
      name={BODY_GLYPHS[body]}
      size={26}
      color={colors.secondary}
    />
  );
}
