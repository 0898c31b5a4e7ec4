const key = 'session-token';

export const tokenStore = {
  read: async (): Promise<string | null> => localStorage.getItem(key),
  write: async (token: string): Promise<void> => localStorage.setItem(key, token),
  clear: async (): Promise<void> => localStorage.removeItem(key),
};
