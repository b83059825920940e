import { z } from 'zod';
import { readDate } from '../../../domain/dates.js';
import { onlyPresetOf, presetsOf, renewalOf } from '../../../domain/records/paperEdits.js';
import {
  DOCUMENT_TYPES,
  isOneAtATime,
  isPersonal,
  shouldExpire,
} from '../../../domain/records/paperPresets.js';
import { filesOf } from '../../../domain/records/papers.js';
import { NEW_VEHICLE, VEHICLE_FACTS } from '../../../domain/records/readPapers.js';
import { RESOURCES } from '../../../domain/records/resources.js';

const { fields, check } = RESOURCES.documents;

const vehicleFields = RESOURCES.vehicles.fields.pick(
  Object.fromEntries(VEHICLE_FACTS.map((name) => [name, true])),
);

export const paperSchema = fields
  .omit({
    fileUrl: true,
    seriesId: true,
    replacesId: true,
    replacedExpiryDate: true,
    handedOn: true,
  })
  .extend({
    files: z.array(z.any()),
    renews: z.boolean(),
    replaces: z.boolean(),
    again: z.boolean(),
    vehicleId: z.any().refine(Boolean, 'required'),
    ...Object.fromEntries(VEHICLE_FACTS.map((name) => [name, z.any()])),
  })
  .superRefine((paper, context) => {
    for (const [name, message] of Object.entries(
      check({ ...paper, fileUrl: paper.files[0] }) ?? {},
    )) {
      context.addIssue({ code: 'custom', path: [name === 'fileUrl' ? 'files' : name], message });
    }
  })
  // The vehicle's fields count only when it is new.
  .transform((values, context) => {
    if (values.vehicleId !== NEW_VEHICLE) return values;
    const { data, error } = vehicleFields.safeParse(values);
    error?.issues.forEach((issue) => context.addIssue(issue));
    return { ...values, ...data };
  });

function newPaper(kind) {
  const type = DOCUMENT_TYPES.includes(kind.type) ? kind.type : null;
  return { type, preset: presetsOf(type).includes(kind.preset) ? kind.preset : onlyPresetOf(type) };
}

const TEXTS = ['title', 'issueDate', 'expiryDate', 'number', 'issuer', 'note'];

/** The paper that the form starts from. */
export const firstPaper = ({ edited, renewed, kind, today }) =>
  edited?.document ?? (renewed ? renewalOf(renewed.series.latest, today) : newPaper(kind));

export function paperDefaults(paper, { edited, arrived, vehicleId }) {
  return {
    ...Object.fromEntries(TEXTS.map((name) => [name, paper[name] ?? ''])),
    ...Object.fromEntries(VEHICLE_FACTS.map((name) => [name, ''])),
    vehicleId,
    again: false,
    type: paper.type,
    preset: paper.preset,
    personal: isPersonal(paper),
    renews: Boolean(paper.seriesId) && !isOneAtATime(paper),
    replaces: Boolean(paper.replacesId),
    files: edited ? filesOf(edited.standing, paper) : [arrived?.file ?? []].flat(),
  };
}

const dateIn = (text) => (text ? (readDate(text).value ?? null) : null);

/** The form's values, with each date as far as it can be understood. */
export const asTyped = (values) => ({
  ...values,
  issueDate: dateIn(values.issueDate),
  expiryDate: dateIn(values.expiryDate),
});

/** The text that arrived, or the front page: one just picked, or a stored one that has no date yet. */
export function sourceToRead({ files: [front] }, { arrived, edited }) {
  if (arrived?.text) return arrived;
  const isUndated = edited && !edited.document.expiryDate && shouldExpire(edited.document);
  return front && (front.uri || isUndated) ? { file: front } : undefined;
}
