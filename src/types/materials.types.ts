export interface Material {
  id: string;
  name: string;
}
