import { createElement, isValidElement, type ComponentType, type ReactElement } from 'react';

/** A list's header or footer may be given as a component or as an element. */
export const renderSlot = (content?: ComponentType | ReactElement | null): ReactElement | null =>
  !content || isValidElement(content) ? (content ?? null) : createElement(content);
