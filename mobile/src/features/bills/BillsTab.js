export const BillsTab = () => null;
