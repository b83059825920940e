import { z } from 'zod';
import {
  onlyPresetOf,
  presetsOf,
  renewalOf,
  usuallyRenews,
} from '../../../domain/records/paperEdits.js';
import { DOCUMENT_TYPES, isPersonal } from '../../../domain/records/paperPresets.js';
import { filesOf } from '../../../domain/records/papers.js';
import { RESOURCES } from '../../../domain/records/resources.js';

const { fields, check } = RESOURCES.documents;

export const paperSchema = fields
  .omit({ fileUrl: true, seriesId: true, replacesId: true })
  .extend({ files: z.array(z.any()), renews: z.boolean() })
  .superRefine((paper, context) => {
    for (const [name, message] of Object.entries(
      check({ ...paper, fileUrl: paper.files[0] }) ?? {},
    )) {
      context.addIssue({ code: 'custom', path: [name === 'fileUrl' ? 'files' : name], message });
    }
  });

function newPaper(kind) {
  const type = DOCUMENT_TYPES.includes(kind.type) ? kind.type : 'insurance';
  return { type, preset: presetsOf(type).includes(kind.preset) ? kind.preset : onlyPresetOf(type) };
}

const TEXTS = ['title', 'issueDate', 'expiryDate', 'number', 'issuer', 'note'];

export function paperDefaults({ edited, renewed, kind, today }) {
  const paper =
    edited?.document ?? (renewed ? renewalOf(renewed.series.latest, today) : newPaper(kind));
  return {
    ...Object.fromEntries(TEXTS.map((name) => [name, paper[name] ?? ''])),
    type: paper.type,
    preset: paper.preset,
    personal: isPersonal(paper),
    renews: usuallyRenews(paper),
    files: edited ? filesOf(edited.standing, paper) : [],
  };
}
