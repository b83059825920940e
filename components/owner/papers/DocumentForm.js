import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../context/dialogs';
import { placePaper } from '../../../domain/records/paperPlace.js';
import { kindOf, neverExpires } from '../../../domain/records/paperPresets.js';
import { documentsOf, findCopy, vehicleFor } from '../../../domain/records/readPapers.js';
import { useFilledByReading } from '../../../hooks/owner/useFilledByReading';
import { usePaperReading } from '../../../hooks/owner/usePaperReadings';
import { usePaperWords } from '../../../hooks/owner/usePaperWords';
import { useRecordsForPapers, useSavePaper } from '../../../hooks/owner/useSavePaper';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { FileField } from '../../ui/FileField';
import { Form } from '../../ui/Form';
import { Plate } from '../../ui/Plate';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { ExpiryField } from './ExpiryField';
import { CopyNotice, GapNotice, LinkQuestion, OptionalFields } from './PaperFields';
import { asTyped, firstPaper, paperDefaults, paperSchema, sourceToRead } from './paperForm';
import { PaperKindFields } from './PaperKindFields';
import { NewVehicle, OtherPlate, PaperVehicle } from './reading/PaperVehicle';
import { PlaceInText } from './reading/PlaceInText';
import { ReadingOffer, ReadingState } from './reading/ReadingState';
import { ReadSummary } from './reading/ReadSummary';

/**
 * `edited` and `renewed` come from `usePaper`. With neither, a paper of `kind` is added, or the
 * `{ file }` or `{ text }` that `arrived`. Once a reading fills the form, it shrinks to a summary.
 */
export function DocumentForm({ vehicleId, edited, renewed, kind = {}, arrived, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = usePaperWords();
  const today = useToday();
  const savePaper = useSavePaper();
  const liveRecords = useRecordsForPapers();
  // While it is being saved, a paper would find itself and offer to renew it.
  const [recordsAtSave, setRecordsAtSave] = useState(null);
  const records = recordsAtSave ?? liveRecords;
  const [first] = useState(() => firstPaper({ edited, renewed, kind, today }));
  const [defaults] = useState(() =>
    paperDefaults(first, { edited, arrived, vehicleId: vehicleFor(null, records, vehicleId) }),
  );
  const [isChanging, setIsChanging] = useState(false);
  const isFixed = Boolean(edited ?? renewed);

  const form = useZodForm({ schema: paperSchema, defaults, onSubmit: (values) => save(values) });
  const typed = asTyped(useWatch({ control: form.control }));
  const source = sourceToRead(typed, { arrived, edited });
  const state = usePaperReading(source);
  const { reading } = state;
  const isRead = useFilledByReading(form, edited ? null : reading, { defaults, records, isFixed });
  const isBrief = isRead && !isChanging;
  const once = isRead || Boolean(arrived);

  async function save(values) {
    const options = { first, before: edited?.document, filesBefore: edited && defaults.files };
    setRecordsAtSave(records);
    const premiumTzs = reading?.premiumTzs;
    const savedId = await savePaper(values, { ...options, once, premiumTzs }).catch((error) => {
      setRecordsAtSave(null);
      if (error.fields) setIsChanging(true);
      throw error;
    });
    if (!values.expiryDate && !neverExpires(values)) toast(t('papers.savedUndated'));
    if (onSaved) onSaved(savedId);
    else if (savedId === vehicleId) navigation.goBack();
    else navigation.replace('VehicleDetail', { vehicleId: savedId });
  }

  const vehicleOf = (id) => records.find(({ vehicle }) => vehicle.id === id)?.vehicle;
  const vehicle = vehicleOf(typed.vehicleId);
  const plate = vehicle?.plate ?? (isBrief && reading.plate);
  const documents = documentsOf(records, typed.vehicleId);
  const paper = { id: 'new', ...first, ...typed };
  const { renewable, replaceable, ...place } = placePaper(documents, paper, { ...typed, today });
  const copy = once && findCopy(documents, typed);
  const mayChooseVehicle = !isFixed && Boolean(arrived ?? reading?.type);
  const shared = { form, typed, records, reading };

  const otherPlate = (
    <OtherPlate
      form={form}
      plate={reading?.plate}
      vehicle={vehicle}
      opened={vehicleOf(vehicleId)}
    />
  );
  const copyNotice = copy && <CopyNotice copy={copy} hasFile={typed.files.length > 0} />;
  const questions = (!copy || typed.again) && (
    <>
      {renewable && !(renewed && kindOf(typed) === kindOf(first)) && (
        <LinkQuestion name="renews" other={renewable} />
      )}
      {replaceable && <LinkQuestion name="replaces" other={replaceable} />}
    </>
  );
  const pages = (
    <FileField multiple name="files" label={t('papers.pages')} hint={t('papers.pagesHelp')} />
  );
  const adding = renewed
    ? t('papers.renewNamed', { name: words.shortName(renewed.document) })
    : t('papers.add');
  const title = edited ? t('papers.edit') : adding;

  return (
    <Screen
      // A new key, so that the other face starts at its top.
      key={String(isBrief)}
      title={isBrief ? t('reading.title') : title}
      right={plate ? <Plate plate={plate} /> : null}
      footer={
        <Column gap="sm">
          {isBrief && <NewVehicle typed={typed} />}
          <SubmitButton form={form} />
        </Column>
      }
    >
      {isBrief ? (
        <Form form={form}>
          {otherPlate}
          {copyNotice}
          <ReadSummary
            {...{ form, paper, reading, source, documents }}
            onChange={() => setIsChanging(true)}
          />
          {mayChooseVehicle && <PaperVehicle brief {...shared} />}
          {questions}
          <GapNotice gap={place.gap} />
          {pages}
        </Form>
      ) : (
        <Form form={form}>
          {arrived?.text && <PlaceInText text={arrived.text} />}
          {arrived && <ReadingState state={state} />}
          <PaperKindFields form={form} fixedType={Boolean(renewed)} />
          <ExpiryField form={form} />
          {!isRead && <ReadingOffer {...shared} />}
          {otherPlate}
          {copyNotice}
          {questions}
          {pages}
          {!arrived && <ReadingState state={state} />}
          {!arrived && !isFixed && !source && (
            <Button
              variant="link"
              label={t('reading.pasteInstead')}
              onPress={() => navigation.replace('CheckPapers', { vehicleId })}
            />
          )}
          {mayChooseVehicle && <PaperVehicle {...shared} />}
          <OptionalFields form={form} typed={typed} {...place} />
        </Form>
      )}
    </Screen>
  );
}
