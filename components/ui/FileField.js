import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { errorText } from '../../utils/i18n';
import { pickFile, takeInterruptedPhoto } from '../../utils/pickFile';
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
  const { value, onChange, error, waitFor } = useField(name);
  const [refusal, setRefusal] = useState(null);
  const files = [value ?? []].flat();
  // Another page may be added or removed while a photo is being shrunk.
  const latest = useRef(files);
  useEffect(() => {
    latest.current = files;
  });

  async function add(picking) {
    const file = await picking.catch(setRefusal);
    if (file) onChange(multiple ? [...latest.current, file] : file);
  }

  function pick(source) {
    setRefusal(null);
    return add(pickFile(source, { pdf }));
  }

  const addInterrupted = useEffectEvent(() => add(takeInterruptedPhoto()));
  useEffect(() => {
    addInterrupted();
  }, []);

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
