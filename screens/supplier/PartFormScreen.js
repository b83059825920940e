import { useTranslation } from 'react-i18next';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { PartForm } from '../../components/supplier/parts/PartForm';
import { FreshRecord } from '../../components/ui/FreshRecord';
import { usePart } from '../../hooks/owner/useParts';

export default function PartFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const partId = route.params?.partId;
  const query = usePart(partId);
  const form = <PartForm part={query.data} onDone={() => navigation.goBack()} />;
  const onceLoaded = (
    <FreshRecord query={query} title={t('parts.mine.edit')}>
      {form}
    </FreshRecord>
  );
  return <ProviderGate role="supplier">{() => (partId ? onceLoaded : form)}</ProviderGate>;
}
