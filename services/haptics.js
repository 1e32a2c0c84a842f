// Vibration feedback.
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

// A device without a vibration motor rejects; the feedback is optional.
const playFeedback = (type) => notificationAsync(type).catch(() => {});

export const haptics = {
  signalSuccess: () => playFeedback(NotificationFeedbackType.Success),
  signalWarning: () => playFeedback(NotificationFeedbackType.Warning),
  signalError: () => playFeedback(NotificationFeedbackType.Error),
};
