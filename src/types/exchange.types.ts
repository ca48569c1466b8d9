export type ExchangeServices = object;
