export interface User {
  id: string;
  email: string;
  mode: 'trial' | 'account';
  signedInAt: string;
}

export type AccountServices = object;
