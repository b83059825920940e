import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { confirm, toast } from '../../../context/dialogs';
import { MAKES } from '../../../domain/makes.js';
import { distinctMakes, partFields, typedMakes } from '../../../domain/parts/catalogue.js';
import { useRemovePart, useSavePart } from '../../../hooks/supplier/useSavePart';
import { useZodForm } from '../../../hooks/useZodForm';
import { categoryOptions } from '../../parts/categoryOptions';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { FileField } from '../../ui/FileField';
import { Form } from '../../ui/Form';
import { MoneyField } from '../../ui/MoneyField';
import { NumberField } from '../../ui/NumberField';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

const MAKE_OPTIONS = MAKES.map((value) => ({ value, label: value }));

const schema = partFields
  .omit({ photoUrl: true })
  .extend({ otherMakes: typedMakes, photo: z.any() })
  .transform(({ otherMakes, compatibleMakes, ...fields }) => ({
    ...fields,
    compatibleMakes: distinctMakes([...compatibleMakes, ...otherMakes]),
  }));

const defaultsOf = ({ name, category, compatibleMakes = [], priceTzs, stock, photoUrl }) => ({
  name: name ?? '',
  category: category ?? null,
  priceTzs: priceTzs ?? '',
  stock: stock ?? '',
  compatibleMakes: compatibleMakes.filter((make) => MAKES.includes(make)),
  otherMakes: compatibleMakes.filter((make) => !MAKES.includes(make)).join(', '),
  photo: photoUrl ? { fileUrl: photoUrl } : null,
});

export function PartForm({ part, onDone }) {
  const { t } = useTranslation();
  const [opened] = useState(part);
  const save = useSavePart(opened);
  const removePart = useRemovePart();
  const form = useZodForm({
    schema,
    defaults: defaultsOf(opened ?? {}),
    async onSubmit(values) {
      await save(values);
      toast(t('common.saved'));
      onDone();
    },
  });

  async function remove() {
    const question = {
      title: t('parts.mine.removeTitle', { name: opened?.name }),
      message: t('parts.mine.removeHelp'),
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await removePart(opened?.id);
    toast(t('parts.mine.removed'));
    form.allowLeave();
    onDone();
  }

  return (
    <Screen
      title={opened ? t('parts.mine.edit') : t('parts.mine.add')}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        <TextField name="name" label={t('parts.mine.name')} hint={t('parts.mine.nameHint')} />
        <MoneyField name="priceTzs" label={t('parts.price')} />
        <NumberField name="stock" label={t('parts.mine.stock')} hint={t('parts.mine.stockHint')} />
        <ChoiceField
          name="category"
          label={t('parts.categoryLabel')}
          options={categoryOptions(t, part?.category)}
        />
        <FileField
          name="photo"
          pdf={false}
          label={t('parts.mine.photo')}
          hint={t('parts.mine.photoHint')}
        />
        <ChoiceField
          multiple
          name="compatibleMakes"
          label={t('parts.mine.makes')}
          hint={t('parts.mine.makesHint')}
          options={MAKE_OPTIONS}
        />
        <TextField
          name="otherMakes"
          label={t('parts.mine.otherMakes')}
          hint={t('parts.mine.otherMakesHint')}
          autoCapitalize="words"
        />
      </Form>
      {opened ? <Button variant="danger" label={t('parts.mine.remove')} onPress={remove} /> : null}
    </Screen>
  );
}
