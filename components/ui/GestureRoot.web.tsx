// A browser's gestures need no root view, so launch need not load the gesture and animation libraries.
export { Fragment as GestureRoot } from 'react';
