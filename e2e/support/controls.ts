import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getInput(scope: Scope, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Screens beneath the open one stay in the document, so text is matched only where visible. */
export function getText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true }).first();
}

export function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title });
}

export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await getSheet(page, label).getByRole('radio', { name: option }).click();
  await getSheet(page, label).waitFor({ state: 'detached' });
}

/** `value` is "2027-01-20" for a date or "14:30" for a time. */
export async function pickDate(scope: Scope, label: string, value: string): Promise<void> {
  await scope.getByRole('button', { name: `${label}:` }).click();
  await scope.getByTestId('date-picker').fill(value);
}
