// The reminders that follow from papers: one for the end of each stretch of cover.
import { coverOf, papersBySeries } from './cover.js';
import { isOnePerVehicle } from './paperPresets.js';

function deadlinesOfSeries(papers, storedById, today) {
  const { periods, stretches } = coverOf(papers);
  // A lapse is over once later cover has started.
  const stillEnding = stretches.filter((_, index) => !(stretches[index + 1]?.from <= today));
  const ends = new Map(stillEnding.map(({ paper, to }) => [paper, to]));
  const resumptions = new Map(
    stretches.map(({ paper }, index) => [paper, stretches[index + 1]?.from]),
  );
  const lastChanged = periods.findLast(({ paper }) => storedById.has(paper.id));
  return papers
    .filter(({ expiryDate }) => expiryDate)
    .map((paper) => {
      const dueDate = ends.get(paper) ?? paper.expiryDate;
      const stored = storedById.get(paper.id) ?? storedById.get(lastChanged?.paper.id);
      return {
        id: paper.id,
        source: 'document',
        kind: isOnePerVehicle(paper) ? paper.type : 'custom',
        title: paper.title,
        documentId: paper.id,
        documentType: paper.type,
        preset: paper.preset,
        dueDate,
        cycle: dueDate,
        resumesOn: resumptions.get(paper) ?? null,
        renewed: !ends.has(paper),
        ownLeadDays: stored?.leadDays ?? null,
      };
    });
}

/**
 * A deadline for each dated paper, `renewed` unless cover ends with it. `resumesOn` is the first
 * day of any cover after that end. `ownLeadDays` are those that
 * the owner set for it or, failing that, for another paper of its series.
 */
export const paperDeadlines = (documents, storedById, today) =>
  [...papersBySeries(documents).values()].flatMap((papers) =>
    deadlinesOfSeries(papers, storedById, today),
  );
