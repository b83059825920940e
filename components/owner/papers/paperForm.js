import { z } from 'zod';
import { onlyPresetOf, presetsOf, renewalOf } from '../../../domain/records/paperEdits.js';
import { DOCUMENT_TYPES, isOneAtATime, isPersonal } from '../../../domain/records/paperPresets.js';
import { filesOf } from '../../../domain/records/papers.js';
import { RESOURCES } from '../../../domain/records/resources.js';

const { fields, check } = RESOURCES.documents;

export const paperSchema = fields
  .omit({ fileUrl: true, seriesId: true, replacesId: true })
  .extend({ files: z.array(z.any()), renews: z.boolean(), replaces: z.boolean() })
  .superRefine((paper, context) => {
    for (const [name, message] of Object.entries(
      check({ ...paper, fileUrl: paper.files[0] }) ?? {},
    )) {
      context.addIssue({ code: 'custom', path: [name === 'fileUrl' ? 'files' : name], message });
    }
  });

function newPaper(kind) {
  const type = DOCUMENT_TYPES.includes(kind.type) ? kind.type : null;
  return { type, preset: presetsOf(type).includes(kind.preset) ? kind.preset : onlyPresetOf(type) };
}

const TEXTS = ['title', 'issueDate', 'expiryDate', 'number', 'issuer', 'note'];

/** The paper that the form starts from. */
export const firstPaper = ({ edited, renewed, kind, today }) =>
  edited?.document ?? (renewed ? renewalOf(renewed.series.latest, today) : newPaper(kind));

export function paperDefaults(paper, edited) {
  return {
    ...Object.fromEntries(TEXTS.map((name) => [name, paper[name] ?? ''])),
    type: paper.type,
    preset: paper.preset,
    personal: isPersonal(paper),
    renews: Boolean(paper.seriesId) && !isOneAtATime(paper),
    replaces: Boolean(paper.replacesId),
    files: edited ? filesOf(edited.standing, paper) : [],
  };
}
