import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../../context/dialogs';
import { useKeptForm } from '../../../../hooks/useKeptForm';
import { papersIn } from '../../../../store/paperIntake';
import { chooseFiles } from '../../../../utils/pickFile';
import { readyFiles } from '../../../../utils/readyFiles';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Input } from '../../../ui/Input';
import { Text } from '../../../ui/Text';

const SOURCES = [
  { source: 'pdf', icon: 'document-outline', label: 'reading.pickPdf' },
  { source: 'camera', icon: 'camera-outline', label: 'reading.takePhoto' },
  { source: 'gallery', icon: 'images-outline', label: 'reading.pickPhotos' },
];
// No keyboard types this many letters at a stroke.
const PASTED_LENGTH = 30;

async function pickSeveral(source) {
  const { files, refusal } = await readyFiles(await chooseFiles(source, { multiple: true }));
  if (refusal) toast(refusal, { tone: 'bad' });
  return files;
}

/** The ways to bring papers in. `onPapers` gets `[{ file }]` or `[{ text }]`. */
export function PaperSources({ onPapers }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const bring = (what) => onPapers(papersIn(what));
  // A photo that comes back after Android ended the app is one file, and no list.
  const bringFiles = (files) => bring({ files: [files].flat() });
  const keepDuring = useKeptForm({ field: 'source', onFile: bringFiles });

  function type(next) {
    setText(next);
    if (next.length - text.length >= PASTED_LENGTH) bring({ text: next });
  }

  return (
    <>
      <Card>
        <Text variant="paragraph">{t('reading.help')}</Text>
        {SOURCES.map(({ source, icon, label }) => (
          <Button
            key={source}
            variant="quiet"
            icon={icon}
            label={t(label)}
            onPress={async () => bringFiles(await keepDuring(() => pickSeveral(source)))}
          />
        ))}
      </Card>
      <Input multiline label={t('reading.paste')} value={text} onChangeText={type} />
      {text.trim() ? (
        <Button label={t('reading.readText')} onPress={() => bring({ text })} />
      ) : null}
    </>
  );
}
