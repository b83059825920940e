import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CartButton } from '../../components/owner/parts/CartButton';
import { categoryOptions } from '../../components/parts/categoryOptions';
import { PartCard } from '../../components/parts/PartCard';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { useMyMakes, usePartSearch } from '../../hooks/owner/useParts';

export default function PartsShopScreen({ navigation, route }) {
  const { t } = useTranslation();
  const supplierId = route.params?.supplierId;
  const [text, setText] = useState('');
  const [category, setCategory] = useState(null);
  const [make, setMake] = useState(null);
  const query = usePartSearch(text, { category, make, supplierId });
  const myMakes = useMyMakes().map((value) => ({
    value,
    icon: 'car-outline',
    label: t('parts.fitsMy', { make: value }),
  }));

  function showAll() {
    setText('');
    setCategory(null);
    setMake(null);
  }

  const whenFiltered = Boolean(text || category || make) && {
    message: t('parts.noneFiltered'),
    action: { label: t('parts.showAll'), onPress: showAll },
  };
  const toOrders = () => navigation.navigate('MyOrders');

  return (
    <Screen
      title={t('parts.shop')}
      subtitle={supplierId ? query.items[0]?.supplier.businessName : undefined}
      scroll={false}
      actions={[
        { icon: 'cube-outline', label: t('orders.mine'), onPress: toOrders },
        <CartButton key="cart" />,
      ]}
    >
      <QueryList
        query={query}
        renderItem={(part) => (
          <PartCard
            part={part}
            note={part.supplier.businessName}
            onPress={() => navigation.push('PartDetail', { partId: part.id })}
          />
        )}
        header={
          <>
            <SearchBox label={t('parts.search')} value={text} onChange={setText} />
            <ChipGroup
              scroll
              clearable
              label={t('parts.categoryLabel')}
              options={categoryOptions(t)}
              value={category}
              onChange={setCategory}
            />
            {myMakes.length > 0 && (
              <ChipGroup
                scroll
                clearable
                label={t('parts.myMakes')}
                options={myMakes}
                value={make}
                onChange={setMake}
              />
            )}
          </>
        }
        empty={{
          icon: 'cog-outline',
          title: t('parts.none'),
          message: t('parts.noneHelp'),
          ...whenFiltered,
        }}
      />
    </Screen>
  );
}
