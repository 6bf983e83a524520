/** On a touch screen, a browser otherwise takes a drag on a reorder handle as a scroll. */
export function enableTouchDragging(): void {
  const style = document.createElement('style');
  style.textContent = '[data-testid^="drag-"] { touch-action: none }';
  document.head.append(style);
}
