// Quantities are stored and added up as whole thousandths, so that 0.1 + 0.2 is 0.3.

export const toThousandths = (quantity) => Math.round(quantity * 1000);

export const fromThousandths = (thousandths) => thousandths / 1000;
