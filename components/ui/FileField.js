import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { showError, toast } from '../../context/dialogs';
import { useDropTarget } from '../../hooks/useIncoming';
import { useKeptForm } from '../../hooks/useKeptForm';
import { errorText } from '../../utils/i18n';
import { pickFile } from '../../utils/pickFile';
import { readyFiles } from '../../utils/readyFiles';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { FileThumbnails } from './FileThumbnails';
import { useField } from './Form';
import { Row } from './Row';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', label: 'files.camera' },
  { source: 'gallery', icon: 'images-outline', label: 'files.gallery' },
  { source: 'pdf', icon: 'document-outline', label: 'files.pdf' },
];

/**
 * Holds a picked `{ uri, name, type, size }` or a stored `{ fileUrl, fileType, previews }`, or null.
 * With `multiple` it holds an array of up to `max`. `pdf={false}` takes photos only.
 */
export function FileField({ name, label, hint, multiple, max = 10, pdf = true }) {
  const { t } = useTranslation();
  const { form, value, onChange, error, waitFor } = useField(name);
  const [refusal, setRefusal] = useState(null);
  const files = [value ?? []].flat();
  // Another page may be added or removed while a photo is being shrunk.
  const add = (file) => onChange(multiple ? [...(form.getValues(name) ?? []), file] : file);
  const keepDuring = useKeptForm({ form, field: name, onFile: add });

  async function pick(source) {
    setRefusal(null);
    const file = await keepDuring(() => pickFile(source, { pdf })).catch(setRefusal);
    if (file) add(file);
  }

  async function addDropped(dropped) {
    setRefusal(null);
    if (multiple ? files.length + dropped.length > max : dropped.length > 1) {
      return showError({ reason: multiple ? 'too_many_files' : 'one_file_only', params: { max } });
    }
    const ready = await readyFiles(dropped, { pdf });
    ready.files.forEach(add);
    if (ready.refusal) toast(ready.refusal, { tone: 'bad' });
  }
  useDropTarget((dropped) => waitFor(addDropped(dropped)));

  const remove = (file) => onChange(multiple ? files.filter((other) => other !== file) : null);
  const isFull = multiple && files.length >= max;

  return (
    <FieldFrame
      label={label}
      hint={isFull ? t('files.full', { max }) : hint}
      error={refusal ? errorText(refusal) : error}
    >
      <FileThumbnails files={files} title={label} onRemove={remove} />
      <Row wrap>
        {SOURCES.filter(({ source }) => pdf || source !== 'pdf').map((option) => (
          <Button
            key={option.source}
            variant="quiet"
            icon={option.icon}
            label={t(option.label)}
            style={styles.source}
            disabled={isFull}
            onPress={() => waitFor(pick(option.source))}
          />
        ))}
      </Row>
      {refusal?.reason === 'camera_denied' && (
        <Button
          variant="link"
          label={t('files.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1, paddingHorizontal: space.sm } });
