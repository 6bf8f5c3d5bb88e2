export {};

declare module '../platform/database/db' {
  interface Tables {
    /** How many shipments the warehouse announced for an order. */
    shipmentCounts: {orderId: string; shipmentCount: number};
  }
}
