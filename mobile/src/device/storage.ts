import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Secrets {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Storage extends Secrets {
  getAllKeys(): Promise<readonly string[]>;
}

export const storage: Storage = AsyncStorage;
