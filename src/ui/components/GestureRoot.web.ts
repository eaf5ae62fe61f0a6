// In a browser Gesture Handler needs no root, so it can arrive with the screens that use it.
export { Fragment as GestureRoot } from 'react';
