/** `withLock(name, task)` for one process: tasks of one name run one after another. */
export function createLocks() {
  const lastTasks = new Map();
  return (name, task) => {
    const result = (lastTasks.get(name) ?? Promise.resolve()).then(() => task());
    lastTasks.set(
      name,
      result.catch(() => {}),
    );
    return result;
  };
}
