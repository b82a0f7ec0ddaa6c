export { NotificationPrompt } from './components/NotificationPrompt';
export { NotificationsOffBanner } from './components/NotificationsOffBanner';
export { useNotificationHandling } from './hooks/useNotificationHandling';
