import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

export const haptics = {
  tick: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};
