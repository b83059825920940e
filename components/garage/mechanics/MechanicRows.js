import { useTranslation } from 'react-i18next';
import { confirm, showError } from '../../../context/dialogs';
import { useMechanics, useRemoveMechanic } from '../../../hooks/garage/useMechanics';
import { useFormat } from '../../../hooks/useFormat';
import { Rating } from '../../providers/Rating';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';

const SIDES = {
  garage: {
    texts: 'bookings.garage.mechanics',
    nameIn: 'displayName',
    icon: 'build-outline',
    endIcon: 'person-remove-outline',
  },
  mechanic: {
    texts: 'bookings.garage.posts',
    nameIn: 'businessName',
    icon: 'storefront-outline',
    endIcon: 'exit-outline',
  },
};

/** As `garage`, my mechanics; as `mechanic`, my garages. Either side can end the tie. */
export function MechanicRows({ as }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useMechanics(as);
  const remove = useRemoveMechanic();
  const { texts, nameIn, icon, endIcon } = SIDES[as];
  const endLabel = (row) => t(`${texts}.end`, { name: row[nameIn] });

  async function end(row) {
    const agreed = await confirm({
      title: `${endLabel(row)}?`,
      message: t(`${texts}.endHelp`),
      confirmLabel: t(`${texts}.confirmEnd`),
      danger: true,
    });
    if (agreed) await remove(row).catch(showError);
  }

  return (
    <QueryState query={query}>
      {query.items.length === 0 ? (
        <EmptyState icon={icon} title={t(`${texts}.none`)} message={t(`${texts}.noneHelp`)} />
      ) : (
        <Card list>
          {query.items.map((row) => (
            <ListRow
              key={row.id}
              icon={icon}
              title={row[nameIn]}
              subtitle={t('bookings.garage.since', { date: format.date(row.createdAt) })}
              action={
                <IconButton
                  icon={endIcon}
                  color="secondary"
                  label={endLabel(row)}
                  onPress={() => end(row)}
                />
              }
            >
              <Rating provider={row} />
            </ListRow>
          ))}
        </Card>
      )}
    </QueryState>
  );
}
