const NotificationsNotice = () => null;

export default NotificationsNotice;
