import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROLE_ICONS } from '../../../constants/roles';
import { colors, radii, space } from '../../../constants/theme';
import { useActiveRole, useUser } from '../../../hooks/account/useProfile';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function RolePicker() {
  const { t } = useTranslation();
  const { roles } = useUser();
  const [activeRole, setActiveRole] = useActiveRole();
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t('account.useAs')}>
      {roles.map((role) => {
        const active = role === activeRole;
        const label = t(`account.roles.${role}`);
        return (
          <Touchable
            key={role}
            role="radio"
            label={label}
            aria-checked={active}
            onPress={() => setActiveRole(role)}
            style={[styles.tile, active && styles.active]}
          >
            <Row between>
              <Icon name={ROLE_ICONS[role]} size={24} color="accentText" />
              {active ? <Icon name="checkmark-circle" color="accentText" /> : null}
            </Row>
            <Text variant="strong">{label}</Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: space.xs,
    padding: space.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
