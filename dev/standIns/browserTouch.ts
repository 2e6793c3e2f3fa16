const MODAL_SELECTOR = '[aria-modal]';

/**
 * On a phone, a touch stays with the view in which it began. A browser clicks
 * whatever is under the lifted finger, such as a menu that a long-press opened.
 */
export function preventClickInNewModal(event: TouchEvent): void {
  const { clientX, clientY } = event.changedTouches[0];
  const modal = document
    .elementFromPoint(clientX, clientY)
    ?.closest(MODAL_SELECTOR);
  if (modal && event.cancelable && !event.composedPath().includes(modal)) {
    event.preventDefault();
  }
}
