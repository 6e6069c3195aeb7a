import { openBrowserAsync } from 'expo-web-browser';

export const openPage = (url) => openBrowserAsync(url);
