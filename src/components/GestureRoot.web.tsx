// Gestures need no root view in a browser, so only the screens that use them load the library.
export { Fragment as GestureRoot } from 'react';
