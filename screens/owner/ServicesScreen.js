import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';

export default function ServicesScreen({ navigation, links }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.services')} subtitle={t('common.servicesHelp')}>
      <Row wrap gap="md" align="stretch">
        {links.map(({ name, icon, label, hint }) => (
          <Card key={name} onPress={() => navigation.navigate(name)} style={styles.tile}>
            <IconTile icon={icon} size={48} />
            <Column gap="xs">
              <Text variant="strong">{t(label)}</Text>
              {hint ? <Text variant="caption">{t(hint)}</Text> : null}
            </Column>
          </Card>
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '45%' } });
