export type AccountParams = {
  Account: undefined;
  BuyingRules: undefined;
  Addresses: undefined;
  Spend: undefined;
  Billing: undefined;
  Devices: undefined;
};
