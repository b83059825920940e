import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { done: 'checkmark-circle', current: 'radio-button-on', ahead: 'ellipse-outline' };

function stateOf(index, current) {
  if (index === current) return 'current';
  return index < current ? 'done' : 'ahead';
}

/** `current` is the index of the step under way; `steps.length` once all are done. */
export function StepTracker({ steps, current }) {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.steps}>
      {steps.map(({ label, time }, index) => {
        const state = stateOf(index, current);
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={[label, t(`common.step.${state}`), time].filter(Boolean).join(', ')}
            style={styles.step}
          >
            <Icon name={ICONS[state]} size={26} color={state === 'ahead' ? 'outline' : 'accent'} />
            <Text
              variant={state === 'current' ? 'small' : 'caption'}
              color="ink"
              style={styles.words}
            >
              {label}
            </Text>
            {time ? (
              <Text variant="caption" style={styles.words}>
                {time}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs, marginHorizontal: -space.sm },
  step: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
  words: { maxWidth: 96, fontSize: 11, lineHeight: 15, textAlign: 'center' },
});
