export type TaskRunner = <Result>(
  task: () => Promise<Result>
) => Promise<Result>;

/** Runs tasks in order, each after the one before has ended either way. */
export function createQueue(): TaskRunner {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
