import { useTranslation } from 'react-i18next';
import { FileThumbnails } from '../../ui/FileThumbnails';
import { SectionTitle } from '../../ui/SectionTitle';

export const photoFilesOf = ({ photoUrls = [] }) =>
  photoUrls.map((fileUrl) => ({ fileUrl, fileType: 'image/jpeg' }));

export function ArrivalPhotos({ booking }) {
  const { t } = useTranslation();
  const files = photoFilesOf(booking);
  if (files.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('board.photos')}</SectionTitle>
      <FileThumbnails files={files} title={t('board.photos')} />
    </>
  );
}
