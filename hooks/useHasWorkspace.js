// Whether a workspace, or the demo, is open.
import { useSelector } from 'react-redux';
import { selectActiveWorkspace } from '../store/selectors';

export function useHasWorkspace() {
  return useSelector((state) => selectActiveWorkspace(state) !== undefined);
}
