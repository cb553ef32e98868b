// These run in the page.

/** Doubles all text as it appears, as a phone's font setting does. Not icons. */
export function doubleText() {
  const doubled = new WeakMap();
  const enlarge = () => {
    for (const element of document.querySelectorAll("[dir=auto], input")) {
      if (doubled.get(element) === element.style.fontSize) continue;
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      if (!fontFamily.includes("material")) {
        element.style.fontSize = `${2 * parseFloat(fontSize)}px`;
        if (lineHeight !== "normal" && !doubled.has(element)) {
          element.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
        }
      }
      doubled.set(element, element.style.fontSize);
    }
  };
  new MutationObserver(enlarge).observe(document, {
    childList: true,
    subtree: true,
    attributeFilter: ["style"],
  });
}

/** Texts with a digit that overflow their own box, their parent's or the screen. */
export function cutOffFigures() {
  const isCut = (element) => {
    const box = element.getBoundingClientRect();
    const parent = element.parentElement.getBoundingClientRect();
    return (
      element.scrollWidth > element.clientWidth + 1 ||
      box.left < Math.max(0, parent.left) - 1 ||
      box.right > Math.min(innerWidth, parent.right) + 1 ||
      box.bottom > parent.bottom + 1
    );
  };
  const textOf = (element) => element.value ?? element.textContent;
  return [...document.querySelectorAll("[dir=auto], input")]
    .filter(
      (each) =>
        /\d/.test(textOf(each)) && !each.closest("[inert]") && isCut(each)
    )
    .map(textOf);
}

/** Controls that scrolling does not bring under a finger, or that are too small for one. */
export function unreachableControls() {
  const controls =
    "[role=button], [role=radio], [role=tab], [role=switch], input";
  const isReachable = (control) => {
    control.scrollIntoView({ block: "center", inline: "center" });
    const { x, y, width, height } = control.getBoundingClientRect();
    const isInGrid = /^(calendar-day|trend)-/.test(control.dataset.testid);
    const isHit = control.contains(
      document.elementFromPoint(x + width / 2, y + height / 2)
    );
    return isHit && height >= 47.5 && (isInGrid || width >= 47.5);
  };
  return [...document.querySelectorAll(controls)]
    .filter(
      (each) =>
        each.checkVisibility() &&
        !each.closest("[inert], [aria-disabled=true], [data-testid$=backdrop]")
    )
    .filter((each) => !isReachable(each))
    .map((each) => each.ariaLabel);
}
