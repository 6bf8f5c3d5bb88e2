export type CartParams = {
  Cart: undefined;
  Checkout: undefined;
  Confirmation: {id: string};
};
