// Switches the role: a configurator sets a PIN to reach floor, and floor enters it to return.
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Screen, goBack, showToast } from '../components/kit';
import { PinEntry } from '../components/pin/PinEntry';
import { useServices } from '../contexts/ServicesContext';
import { useSecondsUntil } from '../hooks/useSecondsUntil';
import { t } from '../locales';
import { loadLockedUntil, switchToConfigurator, switchToFloor } from '../store/pin';
import { selectIsConfigurator } from '../store/role';
import { selectSettings } from '../store/settings';

function finishSwitch(role) {
  showToast({ tone: 'success', title: t(`pin.switched.${role}`) });
  goBack();
}

function describeLockout(seconds) {
  return seconds > 60
    ? t('pin.lockedMinutes', { count: Math.ceil(seconds / 60) })
    : t('pin.lockedSeconds', { count: seconds });
}

function useErrorFeedback() {
  const { haptics } = useServices();
  const { isVibrationEnabled } = useSelector(selectSettings);
  const [error, setError] = useState();

  function showError(message) {
    setError(message);
    if (message && isVibrationEnabled) haptics.signalError();
  }
  return [error, showError];
}

function NewPinEntry() {
  const dispatch = useDispatch();
  const [firstPin, setFirstPin] = useState();
  const [error, showError] = useErrorFeedback();

  function rememberPin(pin) {
    setFirstPin(pin);
    showError(undefined);
  }

  function restartEntry(message) {
    setFirstPin(undefined);
    showError(message);
  }

  async function confirmPin(pin) {
    if (pin !== firstPin) {
      restartEntry(t('pin.mismatch'));
      return;
    }
    try {
      await dispatch(switchToFloor(pin));
      finishSwitch('floor');
    } catch {
      restartEntry(t('pin.storeFailed'));
    }
  }

  return (
    <PinEntry
      title={t(firstPin ? 'pin.repeat' : 'pin.choose')}
      hint={t(firstPin ? 'pin.repeatHint' : 'pin.chooseHint')}
      error={error}
      onSubmit={firstPin ? confirmPin : rememberPin}
    />
  );
}

function StoredPinEntry() {
  const dispatch = useDispatch();
  const [error, showError] = useErrorFeedback();
  const [lockedUntil, setLockedUntil] = useState(0);
  const lockoutSeconds = useSecondsUntil(lockedUntil);

  useEffect(() => {
    // If the secure store fails, checking the PIN fails too and reports it.
    dispatch(loadLockedUntil()).then(setLockedUntil, () => {});
  }, [dispatch]);

  async function checkPin(pin) {
    try {
      const result = await dispatch(switchToConfigurator(pin));
      setLockedUntil(result.lockedUntil);
      if (result.isAccepted) finishSwitch('configurator');
      else showError(t('pin.wrong'));
    } catch {
      showError(t('pin.storeFailed'));
    }
  }

  return (
    <PinEntry
      title={t('pin.enter')}
      hint={t('pin.enterHint')}
      error={lockoutSeconds > 0 ? describeLockout(lockoutSeconds) : error}
      disabled={lockoutSeconds > 0}
      onSubmit={checkPin}
    />
  );
}

export default function PinScreen() {
  // The role changes just before the screen closes, which must not swap its content.
  const [wasConfigurator] = useState(useSelector(selectIsConfigurator));
  return (
    <Screen title={t(wasConfigurator ? 'pin.toFloor' : 'pin.toConfigurator')}>
      {wasConfigurator ? <NewPinEntry /> : <StoredPinEntry />}
    </Screen>
  );
}
