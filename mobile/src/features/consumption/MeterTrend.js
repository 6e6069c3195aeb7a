export const MeterTrend = () => null;
