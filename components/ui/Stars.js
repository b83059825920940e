import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SCALE = [1, 2, 3, 4, 5];

function starIcon(star, value) {
  if (value >= star - 0.25) return 'star';
  return value >= star - 0.75 ? 'star-half' : 'star-outline';
}

/** Shows a rating or, with `onChange`, asks for one. */
export function Stars({ value, onChange, label, size = 15 }) {
  const { t } = useTranslation();
  if (!onChange) {
    const rating = Math.round((value ?? 0) * 10) / 10;
    return (
      <View accessible role="img" aria-label={t('common.rated', { rating })} style={styles.stars}>
        {SCALE.map((star) => (
          <Icon key={star} name={starIcon(star, rating)} size={size} color="accent" />
        ))}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.stars}>
      {SCALE.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === value}
          label={t('common.stars', { count: star })}
          onPress={() => onChange(star)}
          style={styles.target}
        >
          <Icon name={starIcon(star, value)} size={34} color="accent" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 1 },
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
