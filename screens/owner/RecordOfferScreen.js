import { useTranslation } from 'react-i18next';
import { ClaimView } from '../../components/owner/claims/ClaimView';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useRecordOffer } from '../../hooks/owner/useClaims';

export default function RecordOfferScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { decline, ...offer } = useRecordOffer(route.params.id);
  return (
    <ClaimView {...offer} gone={t('claims.offerGone')}>
      <Button
        variant="quiet"
        label={t('claims.decline')}
        onPress={() => decline().then(navigation.goBack)}
      />
      <Text variant="caption" align="center">
        {t('claims.notTold')}
      </Text>
    </ClaimView>
  );
}
