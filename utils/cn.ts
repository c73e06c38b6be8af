/** Joins class names. Of two that clash, the later wins. */
export { clsx as cn } from 'clsx';
