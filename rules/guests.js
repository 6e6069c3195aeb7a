/** For one contract, counting those who have yet to register. */
export const MAX_GUESTS = 5;
