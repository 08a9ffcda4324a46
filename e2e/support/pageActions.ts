/** Screens below the top of a stack stay in the page, so the last match is the one in front. */
export function findControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last();
}

export function clickControl(page, role, name) {
  return findControl(page, role, name).click();
}

export function clickButton(page, name) {
  return clickControl(page, 'button', name);
}

/** Opens the sample journal's bite of `personName` from the Journal. */
export function openSampleBite(page, personName) {
  return clickButton(page, new RegExp(`· ${personName},`));
}
