import createIconSet from '@expo/vector-icons/createIconSet';
import { useFonts } from 'expo-font';
import { useTranslation } from 'react-i18next';
import { BODY_GLYPHS } from '../../../constants/icons';
import { colors } from '../../../constants/theme';
import { bodyOf } from '../../../domain/vehicleBody.js';

// The font is loaded with the first icon, so an owner of cars alone never fetches it.
const font = require('../../../assets/fonts/Bodies.ttf');
const Bodies = createIconSet(require('../../../assets/fonts/Bodies.json'), 'Bodies', font);

export function BodyIcon({ vehicle }) {
  const { t } = useTranslation();
  // Left to load it itself, the icon throws when there is no network.
  const [hasFont] = useFonts({ Bodies: font });
  if (!hasFont) return null;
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
