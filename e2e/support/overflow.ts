import type { Page } from '@playwright/test';

/** The markup of whatever sticks out past the window's right edge, unless it is in a row that is made to scroll. */
export const sidewaysOverflow = (page: Page) =>
  page.locator('body *').evaluateAll(elements => {
    const { defaultView } = elements[0].ownerDocument;
    const rows = elements.filter(
      element => defaultView!.getComputedStyle(element).overflowX === 'auto',
    );
    return elements
      .filter(
        element =>
          element.getBoundingClientRect().right > defaultView!.innerWidth + 1 &&
          !element.closest('[aria-hidden=true]') &&
          !rows.some(row => row.contains(element.parentElement)),
      )
      .map(element => element.outerHTML.slice(0, 200));
  });
