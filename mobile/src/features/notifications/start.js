export const startNotifications = () => () => {};

export const launchLink = async () => null;
