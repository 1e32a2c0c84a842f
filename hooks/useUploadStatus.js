// The phase and progress of a capture's upload.
import { useSyncExternalStore } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';
import { selectUploadStatus } from '../store/uploads/status';

export function useUploadStatus(capture) {
  const { network } = useServices();
  const { type } = useSyncExternalStore(network.subscribe, network.getState);
  return useSelector((state) => selectUploadStatus(state, capture, type), shallowEqual);
}
