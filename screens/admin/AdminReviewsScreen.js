import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonButton } from '../../components/providers/ReasonButton';
import { ReviewCard } from '../../components/providers/ReviewCard';
import { Notice } from '../../components/ui/Notice';
import { QueryList } from '../../components/ui/QueryList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { useDeskAct, useReviewsToJudge } from '../../hooks/admin/useDesk';

const LISTS = ['reported', 'hidden'];

export default function AdminReviewsScreen() {
  const { t } = useTranslation();
  const [list, setList] = useState('reported');
  const query = useReviewsToJudge(list === 'hidden');
  const act = useDeskAct();
  const options = LISTS.map((value) => ({ value, label: t(`desk.reviews.${value}`) }));

  const button = ({ id }, name, path) => (
    <ReasonButton
      grow
      variant={name === 'hide' ? 'danger' : 'quiet'}
      label={t(`desk.${name}.action`)}
      help={t(`desk.${name}.help`)}
      onSend={(body) => act(`reviews/${id}/${path}`, body)}
    />
  );
  const card = (review) => (
    <ReviewCard review={review}>
      <Text variant="caption">{review.businessName}</Text>
      {review.hiddenAt ? (
        <Row>{button(review, 'show', 'keep')}</Row>
      ) : (
        <>
          <Notice
            tone="warning"
            title={t('desk.reviews.reports', { total: review.reportCount })}
            message={review.reasons.join('\n')}
          />
          <Row>
            {button(review, 'keep', 'keep')}
            {button(review, 'hide', 'hide')}
          </Row>
        </>
      )}
    </ReviewCard>
  );
  return (
    <Screen
      title={t('desk.reviews.title')}
      scroll={false}
      top={<SegmentedControl options={options} value={list} onChange={setList} />}
    >
      <QueryList
        query={query}
        renderItem={card}
        empty={{
          icon: 'star-outline',
          title: t('desk.reviews.none'),
          message: t('desk.reviews.noneHelp'),
        }}
      />
    </Screen>
  );
}
