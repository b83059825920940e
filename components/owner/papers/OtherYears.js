import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePaperWords } from '../../../hooks/owner/usePaperWords';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

/** The rest of a paper's series, newest first, and the days that none of it covered. */
export function OtherYears({ series, document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = usePaperWords();
  const others = series.papers.filter((paper) => paper !== document).reverse();
  if (others.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('papers.otherYears')}</SectionTitle>
      <Card list>
        {others.map((paper) => (
          <ListRow
            key={paper.id}
            title={words.validity(paper)}
            subtitle={[words.name(paper), paper.issuer].filter(Boolean).join(' · ')}
            onPress={() => navigation.push('DocumentDetail', { documentId: paper.id })}
          />
        ))}
        {series.gaps
          .filter((gap) => gap !== series.openGap)
          .map((gap) => (
            <Text key={gap.from} variant="caption" color="warning">
              {words.gap(gap)}
            </Text>
          ))}
      </Card>
    </>
  );
}
