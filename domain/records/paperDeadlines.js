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
  const choiceFor = (paper) => {
    const stored = storedById.get(paper.id);
    return stored?.leadDays || stored?.leadDaysCleared ? stored : undefined;
  };
  const lastChoice = periods.map(({ paper }) => choiceFor(paper)).findLast(Boolean);
  return papers
    .filter(({ expiryDate }) => expiryDate)
    .map((paper) => {
      const dueDate = ends.get(paper) ?? paper.expiryDate;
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
        ownLeadDays: (choiceFor(paper) ?? lastChoice)?.leadDays ?? null,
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
