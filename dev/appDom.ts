/** The elements of the app's current screen. Screens under it stay in the DOM, hidden. */
export function queryVisibleElements(selector: string): HTMLElement[] {
  const elements = document.querySelectorAll<HTMLElement>(`.phone-screen ${selector}`);
  return [...elements].filter(element => !element.closest('[aria-hidden="true"], [inert]'));
}
