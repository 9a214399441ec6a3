import { reviewScreen } from '../support/reviewScreen';

/** Opens a screen by its button, reviews it, runs `reviewChildren` on it, and goes back. */
export async function reviewPushedScreen(device, buttonName, name, expectedText, reviewChildren) {
  await device.tap(buttonName);
  await reviewScreen(device, name, expectedText);
  await reviewChildren?.();
  await device.tap('Back');
}

export async function reviewSheet(device, buttonName, name, expectedText) {
  await device.tap(buttonName);
  await reviewScreen(device, name, expectedText);
  await device.tap('Close');
  await device.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function reviewScrolledScreen(device, name, text) {
  await device.getText(text).evaluate((element) => element.scrollIntoView());
  await reviewScreen(device, name, text);
}
