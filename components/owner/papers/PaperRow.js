import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { may } from '../../../domain/records/access.js';
import { filesOf } from '../../../domain/records/papers.js';
import { paperIcon, usePaperWords } from '../../../hooks/owner/usePaperWords';
import { useFormat } from '../../../hooks/useFormat';
import { useIsPaperAway } from '../../../hooks/useVehicleRecords';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { SyncBadge } from '../sync/SyncBadge';

/** A series by the paper shown today. */
export function PaperRow({ standing, series }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = usePaperWords();
  const { shown, onShow, next, openGap } = series;
  const badged = useIsPaperAway(shown.id) ? shown : (next?.paper ?? shown);
  return (
    <ListRow
      icon={paperIcon(shown)}
      title={words.name(shown)}
      subtitle={words.validity(shown)}
      right={<Pill {...words.pill(series)} />}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: shown.id })}
    >
      {next && (
        <Text variant="caption" color={openGap ? 'warning' : 'good'}>
          {t('papers.renewedFrom', { date: format.date(next.startsOn) })}
        </Text>
      )}
      {may(standing.access, 'keep') &&
        onShow.every((paper) => filesOf(standing, paper).length === 0) && (
          <Text variant="caption" color="accentText">
            {t('papers.addPhoto')}
          </Text>
        )}
      <SyncBadge recordId={badged.id} />
    </ListRow>
  );
}
