import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ORDER } from '../../../constants/jobKinds';
import { usePartSearch } from '../../../hooks/owner/useParts';
import { categoryName } from '../../parts/categoryOptions';
import { PartCard } from '../../parts/PartCard';
import { Button } from '../../ui/Button';
import { QueryList } from '../../ui/QueryList';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';

const LIVE = { refreshOn: ['part.updated', ORDER.event] };

export function PartsOnOffer({ supplier }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const query = usePartSearch(text, { as: 'supplier' }, LIVE);
  const openForm = (params) => navigation.navigate('PartForm', params);
  return (
    <Screen
      title={t('parts.mine.title')}
      subtitle={supplier.businessName}
      scroll={false}
      footer={<Button icon="add" label={t('parts.mine.add')} onPress={() => openForm()} />}
    >
      <QueryList
        query={query}
        header={<SearchBox label={t('parts.search')} value={text} onChange={setText} />}
        renderItem={(part) => (
          <PartCard
            part={part}
            note={categoryName(t, part.category)}
            onPress={() => openForm({ partId: part.id })}
          />
        )}
        empty={{
          icon: 'cog-outline',
          title: text ? t('parts.none') : t('parts.mine.none'),
          message: text ? t('parts.noneFiltered') : t('parts.mine.noneHelp'),
        }}
      />
    </Screen>
  );
}
