/** As people sort them: 9A before 10A. */
export const nameOrder = new Intl.Collator('en', { numeric: true });
