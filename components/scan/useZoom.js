// The camera's zoom level, 0 to MAX_ZOOM_LEVEL, changed in steps or by a pinch. The pinch uses
// React Native's responder system, so Scan starts without loading the gesture libraries.
import { useRef, useState } from 'react';
import { MAX_ZOOM_LEVEL } from '../../constants/scanning';

const PINCH_POINTS_PER_LEVEL = 80;

const isPinch = (event) => event.nativeEvent.touches.length === 2;

function measureFingerDistance(event) {
  const [first, second] = event.nativeEvent.touches;
  return Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);
}

export function useZoom() {
  const [zoomLevel, setZoomLevel] = useState(0);
  const fingerDistanceRef = useRef(undefined);

  function changeZoom(delta) {
    setZoomLevel((level) => Math.min(Math.max(level + delta, 0), MAX_ZOOM_LEVEL));
  }

  function trackPinch(event) {
    if (!isPinch(event)) return;
    const distance = measureFingerDistance(event);
    changeZoom((distance - (fingerDistanceRef.current ?? distance)) / PINCH_POINTS_PER_LEVEL);
    fingerDistanceRef.current = distance;
  }

  function resetPinch() {
    fingerDistanceRef.current = undefined;
  }

  const pinchHandlers = {
    onMoveShouldSetResponder: isPinch,
    onResponderGrant: resetPinch,
    onResponderMove: trackPinch,
    onResponderEnd: resetPinch,
  };
  return { zoomLevel, changeZoom, pinchHandlers };
}
