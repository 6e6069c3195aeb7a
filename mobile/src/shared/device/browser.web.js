export const openPage = async (url) => window.open(url, '_blank', 'noopener');
