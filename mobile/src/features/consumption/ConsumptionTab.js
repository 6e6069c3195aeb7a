export const ConsumptionTab = () => null;
