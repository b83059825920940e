import { useFormat } from '../../../hooks/useFormat';
import { Form } from '../../ui/Form';
import { Screen } from '../../ui/Screen';
import { useJobWords } from './jobWords';

/** The frame of a form about one job. */
export function JobFormScreen({ job, form, children, ...screen }) {
  const format = useFormat();
  const { service } = useJobWords(job);
  return (
    <Screen backIcon="close" subtitle={`${service} · ${format.plate(job.plate)}`} {...screen}>
      <Form form={form}>{children}</Form>
    </Screen>
  );
}
