export const ReadingsTab = () => null;
