// The secure store. A name may hold ASCII letters, digits, '.', '_' and '-'.
import * as SecureStore from 'expo-secure-store';

export const secrets = {
  getSecret: (name) => SecureStore.getItemAsync(name),
  setSecret: (name, value) => SecureStore.setItemAsync(name, value),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name),
};
