import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Icon } from './Icon';
import { useNarrow } from './layout';
import { Text } from './Text';

const ICONS = { done: 'checkmark-circle', current: 'radio-button-on', ahead: 'ellipse-outline' };

function stateOf(index, current) {
  if (index === current) return 'current';
  return index < current ? 'done' : 'ahead';
}

/** `current` is the index of the step under way; `steps.length` once all are done. */
export function StepTracker({ steps, current }) {
  const { t } = useTranslation();
  const stacked = useNarrow();
  const layout = stacked ? down : across;
  return (
    <View role="list" style={layout.steps}>
      {steps.map(({ label, time }, index) => {
        const state = stateOf(index, current);
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={[label, t(`common.step.${state}`), time].filter(Boolean).join(', ')}
            style={layout.step}
          >
            <Icon name={ICONS[state]} size={26} color={state === 'ahead' ? 'outline' : 'accent'} />
            <View style={layout.texts}>
              <Text
                variant={state === 'current' ? 'small' : 'caption'}
                color="ink"
                style={layout.words}
              >
                {label}
              </Text>
              {time ? (
                <Text variant="caption" style={layout.words}>
                  {stacked ? time.replaceAll('\n', ' ') : time}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const across = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6, marginHorizontal: -space.sm },
  step: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
  texts: { gap: 2 },
  words: { maxWidth: 96, fontSize: 11, lineHeight: 15, textAlign: 'center' },
});

const down = StyleSheet.create({
  steps: { gap: 6 },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
  words: { fontSize: 12, lineHeight: 17 },
});
