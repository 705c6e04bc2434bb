import type { Page } from '@playwright/test';

type Hook = {
  memoizedState?: { fontScale?: number } | null;
  queue?: { dispatch?: (state: object) => void } | null;
  next?: Hook | null;
};

type Fiber = {
  return: Fiber | null;
  memoizedState: Hook | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
};

// Runs in the page. react-native-web ignores the font scale and drops the props that limit it,
// so the limits are read from the React element that rendered each text.
function buildFontScaleRules(fontScale: number): string {
  function getTextProps(element: Element) {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber: Fiber | null = fiberEntry?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps;
  }

  return [...document.querySelectorAll('#root :is([dir], [dir=auto] > span, input, textarea)')]
    .map((element, index) => {
      const props = getTextProps(element);
      element.setAttribute('data-text-index', String(index));
      if (!props?.maxFontSizeMultiplier || props.allowFontScaling === false) return '';
      const scale = Math.min(fontScale, props.maxFontSizeMultiplier);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    })
    .join('');
}

// Runs in the page. react-native-web always reports a `fontScale` of 1 and has no setter, so this
// updates the state of each mounted `useWindowDimensions`.
function setWindowFontScale(fontScale: number): void {
  const fibers = new Set<Fiber>();
  for (const element of document.querySelectorAll('#root *')) {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber: Fiber | null = fiberEntry?.[1];
    for (; fiber && !fibers.has(fiber); fiber = fiber.return) fibers.add(fiber);
  }

  for (const fiber of fibers) {
    for (let hook: Hook['next'] = fiber.memoizedState; hook; hook = hook.next) {
      if (!hook.memoizedState?.fontScale) continue;
      hook.queue?.dispatch?.((dimensions: object) => ({ ...dimensions, fontScale }));
    }
  }
}

/** Scales the rendered text as the phone's font size setting does, and returns the undo function. */
export async function applyFontScale(page: Page, fontScale: number): Promise<() => Promise<void>> {
  await page.evaluate(setWindowFontScale, fontScale);
  const rules = await page.evaluate(buildFontScaleRules, fontScale);
  const style = await page.addStyleTag({ content: `@media all { ${rules} }` });
  return async () => {
    await style.evaluate((element: Element) => element.remove());
    await page.evaluate(setWindowFontScale, 1);
  };
}
