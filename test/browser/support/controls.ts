/** A string `name` must equal the whole accessible name. Pass a RegExp to match a part of it. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page, name) {
  return getButton(page, name).click();
}

export function fillTextbox(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function getTab(page, name) {
  return page.getByRole('tab', { name });
}
