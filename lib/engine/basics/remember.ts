/** Gives the last result again while the arguments are the very same. For work that a form would repeat on every keystroke. */
export function rememberLast<Given extends unknown[], Result>(
  work: (...given: Given) => Result
): (...given: Given) => Result {
  let last: { given: Given; result: Result } | undefined;
  return (...given) => {
    if (!last?.given.every((each, index) => each === given[index]))
      last = { given, result: work(...given) };
    return last.result;
  };
}
