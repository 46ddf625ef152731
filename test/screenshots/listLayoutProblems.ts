/** Runs in the page. Lists clipped text, untranslated keys, and small or unnamed controls. */
export const listLayoutProblems = () => {
  const MIN_TARGET_SIZE = 43.5;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=switch], [role=radio], [role=checkbox], [role=link]';
  // The longest names in the sample data start with this word, and may end in an ellipsis.
  const TRUNCATABLE_PATTERN = /Extra-long/;
  const TRANSLATION_KEY_PATTERN = /^[a-z]+(\.[a-zA-Z]+)+$|\{\{/;

  const listVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );

  const hasSplitWord = ({ firstChild }) =>
    firstChild?.nodeType === Node.TEXT_NODE &&
    [...firstChild.data.matchAll(/\p{L}+/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(firstChild, index);
      range.setEnd(firstChild, index + word.length);
      return (
        new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top))
          .size > 1
      );
    });

  const findTextProblem = (element) => {
    const { textContent, scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    const isTruncated = scrollWidth > clientWidth || scrollHeight > clientHeight * 1.2;
    if (isTruncated && !TRUNCATABLE_PATTERN.test(textContent)) return 'clipped';
    if (element.getBoundingClientRect().right > innerWidth) return 'off screen';
    if (hasSplitWord(element)) return 'split word';
    return TRANSLATION_KEY_PATTERN.test(textContent) && 'untranslated';
  };

  const findControlProblem = (element) => {
    const { width, height } = element.getBoundingClientRect();
    if (!element.ariaLabel && !element.textContent) return 'unnamed';
    return Math.min(width, height) < MIN_TARGET_SIZE && `${width} × ${height}`;
  };

  const listProblems = (selector, findProblem) =>
    listVisible(selector).flatMap((element) => {
      const problem = findProblem(element);
      return problem ? `${problem}: ${element.ariaLabel ?? element.textContent}` : [];
    });

  return [
    ...listProblems('[dir=auto]:not(input, textarea)', findTextProblem),
    ...listProblems(CONTROL_SELECTOR, findControlProblem),
  ];
};
