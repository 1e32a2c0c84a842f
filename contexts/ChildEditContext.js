// Hands a data point, chart or resource of an unsaved POI from the POI Editor to its own editor.
import { createContext, useContext, useState } from 'react';

const ChildEditContext = createContext(null);

export function ChildEditProvider({ children }) {
  const [childEdit, setChildEdit] = useState();
  return <ChildEditContext value={{ childEdit, setChildEdit }}>{children}</ChildEditContext>;
}

/** `childEdit` is `{ listName, record, draft, onApply, onRemove }`; a new child has no `record`. */
export function useChildEdit() {
  return useContext(ChildEditContext);
}
