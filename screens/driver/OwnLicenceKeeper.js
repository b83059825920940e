import { useEffect, useEffectEvent } from 'react';
import { useOwnLicence } from '../../hooks/driver/useOwnLicence';
import { useMyProvider } from '../../hooks/providers/useMyProvider';
import { useFileUri } from '../../hooks/useFileUri';

function licenceOf(provider) {
  if (!provider || provider.verification === 'rejected') return null;
  const { licencePhotoUrl: fileUrl, licenceExpiryDate: expiryDate, licenceClasses } = provider;
  return { fileUrl, expiryDate, classes: licenceClasses.join(', ') };
}

/** Keeps a driver's licence and its photo on the device, for Show papers with no network. */
export default function OwnLicenceKeeper() {
  const { data, provider } = useMyProvider('driver');
  const [kept, keep, isLoaded] = useOwnLicence();
  const wanted = licenceOf(provider);
  // The old licence stays until the photo of the new one is here.
  const { status } = useFileUri(wanted?.fileUrl);
  const isReady = isLoaded && Boolean(data) && (status === 'ready' || status === 'none');
  const text = JSON.stringify(wanted);

  const store = useEffectEvent(() => {
    if (text !== JSON.stringify(kept)) keep(wanted).catch(console.warn);
  });
  useEffect(() => {
    if (isReady) store();
  }, [isReady, text]);
  return null;
}
