import { useTranslation } from 'react-i18next';
import { pagesOf } from '../../../domain/fileContent.js';
import { filesOf } from '../../../domain/records/papers.js';
import { usePaperWords } from '../../../hooks/owner/usePaperWords';
import { useFileTransfers } from '../../../hooks/useFileTransfers';
import { errorText } from '../../../utils/i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FileThumbnails } from '../../ui/FileThumbnails';
import { Notice } from '../../ui/Notice';

export function PaperFiles({ standing, document, onAdd }) {
  const { t } = useTranslation();
  const words = usePaperWords();
  const { shareFile } = useFileTransfers();
  const files = filesOf(standing, document);
  if (files.length === 0) {
    const add = onAdd && { icon: 'camera-outline', label: t('papers.addPhoto'), onPress: onAdd };
    return <Notice icon="image-outline" message={t('papers.noFile')} action={add} />;
  }

  const title = words.name(document);
  const problems = new Set(pagesOf(files).flatMap(({ problem }) => problem ?? []));
  const isOneFile = files.length === 1;
  return (
    <Card>
      <FileThumbnails files={files} title={title} />
      {[...problems].map((problem) => (
        <Notice key={problem} tone="neutral" message={errorText(problem)} />
      ))}
      {files.map((file, index) => (
        <Button
          key={file.id}
          variant="quiet"
          icon="share-outline"
          label={
            isOneFile ? t('papers.shareOriginal') : t('papers.shareFile', { number: index + 1 })
          }
          onPress={() =>
            shareFile(file, `${title} ${standing.vehicle.plate}${isOneFile ? '' : ` ${index + 1}`}`)
          }
        />
      ))}
    </Card>
  );
}
