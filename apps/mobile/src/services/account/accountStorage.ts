import AsyncStorage from '@react-native-async-storage/async-storage';

/** Part of every key. Changing the shape of anything stored means a new version and a migration. */
const FORMAT_VERSION = 1;

/**
 * One account's small records, one to a key. A name starts with the id of the band or venue that the record
 * belongs to, or with "account": "<bandId>/viewer/<songId>".
 */
export function storageOf(userId: string) {
  const root = `roomtone/${FORMAT_VERSION}/${userId}/`;
  const keyOf = (name: string) => root + name;
  return {
    async read<Value>(name: string): Promise<Value | undefined> {
      const json = await AsyncStorage.getItem(keyOf(name));
      return json === null ? undefined : (JSON.parse(json) as Value);
    },
    async readMany<Value>(names: string[]): Promise<Value[]> {
      const entries = names.length ? await AsyncStorage.multiGet(names.map(keyOf)) : [];
      return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]));
    },
    write: (name: string, value: unknown) => AsyncStorage.setItem(keyOf(name), JSON.stringify(value)),
    async remove(names: string[]): Promise<void> {
      if (names.length) await AsyncStorage.multiRemove(names.map(keyOf));
    },
    async names(): Promise<string[]> {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(root)).map((key) => key.slice(root.length));
    },
  };
}
