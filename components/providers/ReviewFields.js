import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { FieldFrame } from '../ui/FieldFrame';
import { Form, useField } from '../ui/Form';
import { Stars } from '../ui/Stars';
import { TextField } from '../ui/TextField';

function StarsField({ label }) {
  const { value, onChange, error } = useField('stars');
  return (
    <FieldFrame label={label} error={error}>
      <Stars value={value} onChange={onChange} label={label} />
    </FieldFrame>
  );
}

/** For a form from `useReviewForm`. */
export function ReviewFields({ form, inset }) {
  const { t } = useTranslation();
  return (
    <Form form={form}>
      <Card inset={inset}>
        <StarsField label={t('reviews.yourRating')} />
      </Card>
      <TextField
        name="comment"
        label={t('reviews.comment')}
        hint={t('reviews.commentHint')}
        multiline
      />
    </Form>
  );
}
