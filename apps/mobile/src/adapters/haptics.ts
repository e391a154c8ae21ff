import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import type { Haptics } from "../services/services";

export const haptics: Haptics = {
  signalSuccess: () => playFeedback(NotificationFeedbackType.Success),
  signalFailure: () => playFeedback(NotificationFeedbackType.Error),
};

function playFeedback(type: NotificationFeedbackType): void {
  // Many tablets have no vibration motor.
  notificationAsync(type).catch(() => undefined);
}
