// Runs the scan filter while Scan is listening.
import { useEffect, useRef, useState } from 'react';
import { useNavigation } from 'expo-router';
import { useServices } from '../contexts/ServicesContext';
import { createScanFilter } from '../utils/scanFilter';

/** `handlers` holds the `onNewValue` and `onScan` of createScanFilter. Returns the filter. */
export function useScanFilter(isListening, handlers) {
  const { clock, scanBatchWindowMs } = useServices();
  const navigation = useNavigation();
  const handlersRef = useRef(handlers);
  const [filter] = useState(() =>
    createScanFilter({
      clock,
      batchWindowMs: scanBatchWindowMs,
      onNewValue: (value) => handlersRef.current.onNewValue(value),
      onScan: (values) => handlersRef.current.onScan(values),
    }),
  );

  useEffect(() => {
    handlersRef.current = handlers;
  });

  useEffect(() => {
    if (!isListening) return undefined;
    filter.resume();
    return filter.pause;
  }, [filter, isListening]);

  // Unlike Back, a press on the tab asks for a new scan, even of the same label.
  useEffect(() => navigation.addListener('tabPress', filter.clearValues), [filter, navigation]);

  return filter;
}
