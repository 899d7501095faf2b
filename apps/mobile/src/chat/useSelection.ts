import { useCallback, useState } from 'react';

/** The item that a sheet or a dialog is about. It outlives `close`, for the closing animation. */
export function useSelection<Item>() {
  const [item, setItem] = useState<Item | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const open = useCallback((selectedItem: Item) => {
    setItem(selectedItem);
    setIsVisible(true);
  }, []);
  return { item, open, modalProps: { isVisible, onClose: () => setIsVisible(false) } };
}

export type Selection<Item> = ReturnType<typeof useSelection<Item>>;
