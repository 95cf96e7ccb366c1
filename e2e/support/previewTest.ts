import { test as baseTest, expect } from '@playwright/test';
import { TEST_NOW } from '../../test/fixtures';

/** Fails any test during which the page logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => message.type() === 'error' && errorMessages.push(message.text()));
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };

/** `parameters` are the preview's query parameters. */
export async function openPreview(page, parameters = {}) {
  await page.goto(`/?${new URLSearchParams({ now: TEST_NOW, ...parameters })}`);
  await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
}

export function locateControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last();
}

export function locateText(page, text) {
  return page.getByText(text).filter({ visible: true }).last();
}

export const tapButton = (page, name) => locateControl(page, 'button', name).click();
export const tapRadio = (page, name) => locateControl(page, 'radio', name).click();
export const tapCheckbox = (page, name) => locateControl(page, 'checkbox', name).click();
export const tapTab = (page, name) => locateControl(page, 'tab', name).click();
export const fillTextbox = (page, name, text) => locateControl(page, 'textbox', name).fill(text);
export const tapFirstTrip = page => page.getByTestId('trip-card').filter({ visible: true }).first().click();
