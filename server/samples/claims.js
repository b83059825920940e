// For tests and the tour.

export const tokenOf = ({ pageUrl }) => pageUrl.split('/').at(-1);

/** The paths of the jobs that are offered to this account, once timed work has run. */
export async function offersTo(app, account) {
  await app.timedWork.runDue();
  const { items } = await account.must('GET', '/notices');
  return items.filter(({ type }) => type === 'recordOffered').map(({ link }) => `/${link}`);
}
