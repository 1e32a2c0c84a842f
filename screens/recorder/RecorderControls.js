// The one row of controls of the open recorder.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton, Text } from '../../components/kit';
import { ToolSwitch } from '../../components/recorder/ToolSwitch';
import { TOUCH_TARGET } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { selectRecorder } from '../../store/recorder';
import { formatDuration } from '../../utils/captureText';
import { useRecorder } from './RecorderContext';

function StartStopButton({ status }) {
  const { colors } = useTheme();
  const { recording } = useRecorder();
  if (status === 'starting' || status === 'saving') {
    return (
      <ActivityIndicator
        aria-label={t(`recorder.${status}`)}
        color={colors.primary}
        style={styles.mainAction}
      />
    );
  }
  const isRecording = status === 'recording';
  return (
    <Button
      variant={isRecording ? 'danger' : 'primary'}
      label={t(isRecording ? 'recorder.stop' : 'recorder.start')}
      disabled={status === 'unsaved'}
      onPress={isRecording ? recording.stop : recording.start}
      style={styles.mainAction}
    />
  );
}

export default function RecorderControls() {
  const { tools, snapshot } = useRecorder();
  const { status, elapsedSec, hasAudio } = useSelector(selectRecorder);
  const hasStarted = status === 'recording' || status === 'saving';
  const isRunning = hasStarted || status === 'starting';
  const isMicrophoneOn = hasStarted ? hasAudio : tools.isMicrophoneOn;

  return (
    <View
      onLayout={(event) => tools.update({ barHeight: event.nativeEvent.layout.height })}
      style={[styles.row, snapshot.isBusy && styles.inert]}
    >
      {isRunning ? (
        <Text role="timer" variant="noteStrong" maxFontSizeMultiplier={1.2} style={styles.timer}>
          {formatDuration(elapsedSec)}
        </Text>
      ) : (
        <IconButton icon="close" color="text" label={t('recorder.close')} onPress={tools.close} />
      )}
      <StartStopButton status={status} />
      {/* The native recorders fix the microphone at the start, so the switch is locked. */}
      <ToolSwitch
        label={t('recorder.microphone')}
        icon={isMicrophoneOn ? 'mic' : 'mic-off-outline'}
        isOn={isMicrophoneOn}
        disabled={isRunning}
        onPress={() => tools.update({ isMicrophoneOn: !isMicrophoneOn })}
      />
      <ToolSwitch
        label={t('recorder.camera')}
        icon={tools.isCameraOn ? 'videocam' : 'videocam-off-outline'}
        isOn={tools.isCameraOn}
        onPress={tools.toggleCamera}
      />
      <ToolSwitch
        label={t('recorder.pen')}
        icon={tools.isPenOn ? 'pencil' : 'pencil-outline'}
        isOn={tools.isPenOn}
        onPress={() => tools.update({ isPenOn: !tools.isPenOn })}
      />
      <IconButton
        icon="image-outline"
        color="text"
        label={t('recorder.snapshot')}
        disabled={snapshot.isBusy}
        onPress={snapshot.take}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Six controls fit a 320-point screen only by reaching into the gutters.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -12,
  },
  inert: { pointerEvents: 'none' },
  timer: { minWidth: TOUCH_TARGET, textAlign: 'center', fontVariant: ['tabular-nums'] },
  mainAction: { width: '30%', flexShrink: 1, paddingHorizontal: 4 },
});
