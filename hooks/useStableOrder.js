import { useEffect, useMemo, useRef, useState } from 'react';

const RELEASE_DELAY_MS = 1500;

/** Keeps the rows of `heldItems` in place with their latest content, and puts new rows last. */
function applyHeldOrder(items, heldItems) {
  const itemsById = new Map([...heldItems, ...items].map((item) => [item.id, item]));
  return [...itemsById.values()];
}

/** Holds the order of a live list from `holdOrder()` until shortly after `releaseOrder()`. */
export function useStableOrder(items) {
  const [heldItems, setHeldItems] = useState(null);
  const timerRef = useRef(null);
  const isDraggingRef = useRef(false);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function holdOrder({ isDragging }) {
    isDraggingRef.current = isDragging;
    clearTimeout(timerRef.current);
    setHeldItems((currentItems) => currentItems ?? items);
  }

  function releaseOrder() {
    // A scroll view cancels the touch when it takes over, although the finger is still down.
    if (isDraggingRef.current) return;
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setHeldItems(null), RELEASE_DELAY_MS);
  }

  function endDrag() {
    isDraggingRef.current = false;
    releaseOrder();
  }

  return {
    orderedItems: useMemo(() => (heldItems ? applyHeldOrder(items, heldItems) : items), [items, heldItems]),
    touchProps: {
      onTouchStart: () => holdOrder({ isDragging: false }),
      onTouchEnd: releaseOrder,
      onTouchCancel: releaseOrder,
    },
    scrollProps: { onScrollBeginDrag: () => holdOrder({ isDragging: true }), onScrollEndDrag: endDrag },
  };
}
