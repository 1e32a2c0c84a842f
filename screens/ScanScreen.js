// Scan: the camera, typed entry and `poi:` links, all leading to POI Detail.
import { useState, useSyncExternalStore } from 'react';
import { router, useIsFocused } from 'expo-router';
import { useSelector } from 'react-redux';
import { CameraFallback } from '../components/scan/CameraFallback';
import { ScanDialog } from '../components/scan/ScanDialog';
import { Viewfinder } from '../components/scan/Viewfinder';
import { useServices } from '../contexts/ServicesContext';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useLinkedCode } from '../hooks/useLinkedCode';
import { useOpenPoi, usePrefetchPoi } from '../hooks/useOpenPoi';
import { useScanFeedback } from '../hooks/useScanFeedback';
import { useScanFilter } from '../hooks/useScanFilter';
import { t } from '../locales';
import { selectCodeScope } from '../store/codes';
import { selectActiveWorkspace } from '../store/selectors';
import { findSinglePoi } from '../utils/codeLookup';
import { useOpenCodes } from './scan/useOpenCodes';

export default function ScanScreen() {
  const { appState } = useServices();
  const workspace = useSelector(selectActiveWorkspace);
  // Selecting the scope here builds the code index before the first decode.
  const scope = useSelector(selectCodeScope);
  const isFocused = useIsFocused();
  const isInBackground =
    useSyncExternalStore(appState.subscribe, appState.getState) === 'background';
  const signalResult = useScanFeedback();
  const [isTyping, setIsTyping] = useState(false);
  const [typedCode, setTypedCode] = useState('');
  const [choices, setChoices] = useState();
  const [lastValues, setLastValues] = useState();
  const prefetchPoi = usePrefetchPoi();
  const openPoi = useOpenPoi();
  const openCodes = useOpenCodes(setChoices);
  const isActive = isFocused && !isInBackground;
  const hasDialog = isTyping || choices !== undefined;

  const filter = useScanFilter(isActive && !hasDialog, {
    onNewValue(value) {
      const poi = findSinglePoi([value], scope);
      if (poi) prefetchPoi(poi);
    },
    onScan(values) {
      const isMatch = openCodes(values);
      // The camera keeps reporting until the render that shows POI Detail or the dialog.
      if (isMatch) filter.pause();
      signalResult(isMatch);
      setLastValues(values);
    },
  });

  const isLinkPending = useLinkedCode((values) => {
    closeDialog();
    openCodes(values);
  });
  const camera = useCameraAccess(isFocused && !isLinkPending);

  function closeDialog() {
    setIsTyping(false);
    setChoices(undefined);
  }

  function submitTypedCode(code) {
    closeDialog();
    const isMatch = openCodes([code]);
    // A mistyped code is kept for correction.
    setTypedCode(isMatch ? '' : code);
  }

  function choosePoi(poi) {
    closeDialog();
    openPoi(poi);
  }

  // The filter ignores a label that stays in view, so this action is the way to use it again.
  function buildRepeatAction() {
    const poi = findSinglePoi(lastValues, scope);
    return {
      icon: 'refresh',
      label: poi ? t('scan.openPoi', { name: poi.name }) : t('scan.showLastResult'),
      onPress: () => openCodes(lastValues),
    };
  }

  const actions = [
    { icon: 'keypad-outline', label: t('scan.typeCode'), onPress: () => setIsTyping(true) },
    workspace?.isDemo && {
      icon: 'qr-code-outline',
      label: t('sampleCodes.title'),
      onPress: () => router.push('/sample-codes'),
    },
  ].filter(Boolean);

  return (
    <>
      {camera.status === 'denied' || camera.status === 'unavailable' ? (
        <CameraFallback
          status={camera.status}
          workspaceName={workspace?.name}
          actions={actions}
          onOpenSettings={camera.openSettings}
          onRetry={camera.requestAccess}
        />
      ) : (
        <Viewfinder
          isActive={isActive}
          hasPermission={camera.status === 'granted'}
          workspaceName={workspace?.name}
          actions={actions}
          repeatAction={lastValues && buildRepeatAction()}
          onDecode={filter.addValue}
          onReady={filter.restartTimeouts}
          onError={camera.reportFailure}
        />
      )}
      {hasDialog && isFocused && (
        <ScanDialog
          choices={choices}
          initialCode={typedCode}
          onSubmitCode={submitTypedCode}
          onChoose={choosePoi}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
