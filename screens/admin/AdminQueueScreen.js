import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBell } from '../../components/owner/reminders/NoticeBell';
import { StandingPill } from '../../components/providers/Standing';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { ROLE_ICONS } from '../../constants/roles';
import { standingOf } from '../../domain/providers/profile.js';
import { useApplications } from '../../hooks/admin/useApplications';
import { useFormat } from '../../hooks/useFormat';

const LISTS = ['pending', 'approved', 'rejected'];

export default function AdminQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [list, setList] = useState('pending');
  const [text, setText] = useState('');
  const query = useApplications(list, text);
  const options = LISTS.map((value) => ({ value, label: t(`admin.list.${value}`) }));

  const card = (provider) => (
    <Card>
      <ListRow
        icon={ROLE_ICONS[provider.role]}
        title={provider.businessName}
        subtitle={`${t(`providers.role.${provider.role}`)} · ${provider.address}`}
        onPress={() => navigation.navigate('AdminApplication', { id: provider.id })}
      >
        <Text variant="caption">
          {t('admin.applied', { date: format.date(provider.appliedAt) })}
        </Text>
        {provider.pendingChange ? <Text variant="caption">{t('admin.change')}</Text> : null}
        {list === 'rejected' ? <StandingPill standing={standingOf(provider)} /> : null}
      </ListRow>
    </Card>
  );

  const isClear = list === 'pending' && !text;
  return (
    <Screen
      title={t('admin.title')}
      subtitle={t('admin.subtitle')}
      actions={[<NoticeBell key="bell" />]}
      scroll={false}
      top={<SegmentedControl options={options} value={list} onChange={setList} />}
    >
      <QueryList
        query={query}
        header={<SearchBox label={t('admin.search')} value={text} onChange={setText} />}
        renderItem={card}
        empty={{
          icon: 'shield-checkmark-outline',
          title: isClear ? t('admin.nobodyWaits') : t('admin.noneFound'),
          message: isClear ? t('admin.nobodyWaitsHelp') : t('admin.noneFoundHelp'),
        }}
      />
    </Screen>
  );
}
