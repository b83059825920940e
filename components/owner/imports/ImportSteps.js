import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, showError, toast } from '../../../context/dialogs';
import { useImport, usePastImports, useUndoImport } from '../../../hooks/owner/useImport';
import { useLateChange } from '../../../hooks/owner/useLateChange';
import { useFormat } from '../../../hooks/useFormat';
import { errorText } from '../../../utils/i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { ImportPreview } from './ImportPreview';

function PastImports({ target, managedFor, onUndo }) {
  const { t } = useTranslation();
  const format = useFormat();
  const past = usePastImports(target, managedFor);
  if (past.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('imports.past')}</SectionTitle>
      <Card list>
        {past.map(({ id, fileName, count, createdAt }) => (
          <ListRow
            key={id}
            title={fileName}
            subtitle={`${format.date(createdAt)} · ${t('imports.rows', { count })}`}
            action={
              <Button
                variant="quiet"
                label={t('imports.undo')}
                aria-label={t('imports.undoNamed', { name: fileName })}
                onPress={() => onUndo(id, createdAt)}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}

/**
 * From choosing a file to storing it. `target` names the texts under `imports`, `source` is what
 * `useImport` takes, and `rendererFor(rows)` gives the function that draws one row of the preview.
 */
export function ImportSteps({ target, source, ownerId, subtitle, rendererFor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const importing = useImport(source);
  const { aboutUndoing } = useLateChange();
  const undoImport = useUndoImport();
  const { file, preview, error, busy, count, rows } = importing;
  const words = (key, values) => t(`imports.${target}.${key}`, values);

  async function undo(importId, importedAt) {
    const message = aboutUndoing(importedAt, t('imports.undoHelp'));
    const question = { title: t('imports.undoTitle'), message };
    if (!(await confirm({ ...question, confirmLabel: t('imports.undo'), danger: true }))) return;
    const { kept } = await undoImport(importId);
    if (kept === 0) return toast(t('imports.undone'), { tone: 'good' });
    const left = t('imports.kept', { count: kept });
    await confirm({ title: t('imports.partlyUndone'), message: left, onlyTells: true });
  }

  async function store() {
    const { importId, count: stored } = await importing.store();
    const action = { label: t('imports.undo'), onPress: () => undo(importId).catch(showError) };
    toast(words('done', { count: stored }), { tone: 'good', ...(importId && { action }) });
    navigation.goBack();
  }

  const footer = (
    <>
      {preview && error && <Notice tone="bad" message={errorText(error)} />}
      {count > 0 && <Button label={words('confirm', { count })} disabled={busy} onPress={store} />}
      <Button
        variant={preview ? 'link' : 'accent'}
        label={file ? t('imports.chooseAnother') : t('imports.choose')}
        busy={busy}
        onPress={importing.choose}
      />
    </>
  );

  return (
    <Screen title={words('title')} subtitle={subtitle} scroll={!preview} footer={footer}>
      {preview ? (
        <ImportPreview importing={importing} renderRow={rendererFor(rows)} />
      ) : (
        <>
          {error && <Notice tone="bad" title={file.name} message={errorText(error)} />}
          <Card>
            <ListRow icon="grid-outline" title={words('help')} />
            <Text variant="paragraph">{words('columnsHelp')}</Text>
          </Card>
          <PastImports target={target} managedFor={ownerId} onUndo={undo} />
        </>
      )}
    </Screen>
  );
}
