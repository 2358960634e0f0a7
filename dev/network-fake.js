export const offlineNetwork = {
  checkIsOnline: async () => false,
  subscribe: () => () => {},
};
