import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showError } from '../../../context/dialogs';
import { useMechanics } from '../../../hooks/garage/useMechanics';
import { useMoveJob } from '../../../hooks/jobs/useJobs';
import { WORKSHOP_JOB } from '../../../hooks/garage/useWorkshop';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { SectionTitle } from '../../ui/SectionTitle';

export function MechanicPicker({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMechanics('garage');
  const change = useMoveJob(WORKSHOP_JOB);
  const options = [
    { value: null, label: t('workshop.mechanics.nobody') },
    ...query.items.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  return (
    <>
      <SectionTitle>{t('workshop.mechanics.assigned')}</SectionTitle>
      <QueryState query={query}>
        <Card>
          {query.items.length > 0 ? (
            <ChipGroup
              label={t('workshop.mechanics.assigned')}
              options={options}
              value={job.mechanicId}
              onChange={(mechanicId) => change(job.id, { mechanicId }).catch(showError)}
            />
          ) : (
            <ListRow
              icon="person-add-outline"
              title={t('workshop.mechanics.invite')}
              subtitle={t('workshop.mechanics.help')}
              onPress={() => navigation.navigate('GarageMechanics')}
            />
          )}
        </Card>
      </QueryState>
    </>
  );
}
