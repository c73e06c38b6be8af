// A browser's gestures need no root view, so launch need not load the gesture library.
export { Fragment as GestureRoot } from 'react';
