import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { IconTile } from '../../components/ui/IconTile';
import { useNarrow } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';

export default function ServicesScreen({ navigation, links }) {
  const { t } = useTranslation();
  const narrow = useNarrow();
  return (
    <Screen title={t('common.services')} subtitle={t('common.servicesHelp')}>
      <Row wrap gap="md" align="stretch">
        {links.map(({ name, icon, label, hint }) => (
          <Card
            key={name}
            onPress={() => navigation.navigate(name)}
            style={narrow ? styles.band : styles.tile}
          >
            <IconTile icon={icon} size={48} />
            <Column gap="xs" grow={narrow}>
              <Text variant="strong">{t(label)}</Text>
              {hint ? <Text variant="caption">{t(hint)}</Text> : null}
            </Column>
          </Card>
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  band: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  tile: { flexGrow: 1, flexBasis: '45%' },
});
