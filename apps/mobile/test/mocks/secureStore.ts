const secrets = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = jest.fn(async (name) => secrets.get(name) ?? null);
export const setItemAsync = jest.fn(async (name, value) => void secrets.set(name, value));
export const deleteItemAsync = jest.fn(async (name) => void secrets.delete(name));
