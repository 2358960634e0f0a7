import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { openArticle } from "../../components/navigation.js";
import { useToast } from "../../components/ToastProvider.jsx";
import { useAppStateListener } from "../../components/useAppStateListener.js";
import { useServices } from "../../services/ServicesContext.js";
import { useSetting } from "../settings/useSetting.js";
import { rescheduleReminders } from "./reminderThunks.js";

/** Keeps the scheduled notifications in step with the setting, and opens a tapped reminder. */
export function useReminders() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { notifications } = useServices();
  const [reminder] = useSetting("reminder");
  const queueRef = useRef(Promise.resolve());

  // Two overlapping runs would each schedule the same days.
  const reschedule = useCallback(() => {
    queueRef.current = queueRef.current
      .then(() => dispatch(rescheduleReminders()))
      .catch(() => reminder.enabled && showToast({ message: t("reminders.scheduleFailed") }));
  }, [dispatch, reminder, showToast, t]);

  useEffect(reschedule, [reschedule]);
  // Also on leaving: the app may have stayed open past midnight.
  useAppStateListener(reschedule);
  useEffect(() => notifications.subscribeToTaps(openArticle), [notifications]);
}
