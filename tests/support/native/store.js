/** A stand-in for the store module, built from its TypeScript contract. It proves our side only. */
const fresh = () => ({
  purchases: [],
  /** What the next purchase returns, or an error to throw. */
  result: 'purchased',
  /** `up`, `down` (every call fails) or `silent` (no call returns). */
  state: 'up',
  finishFails: false,
  listener: null,
});

export const appStore = { ...fresh(), reset: () => Object.assign(appStore, fresh()) };

export const purchaseOf = (plan, details = {}) => ({
  productId: `full_access_${plan}`,
  token: `token-${plan}`,
  state: 'purchased',
  finished: false,
  purchasedAtMs: Date.now(),
  willRenew: plan !== 'lifetime',
  ...details,
});

const reach =
  (call) =>
  async (...args) => {
    if (appStore.state === 'silent') await new Promise(() => undefined);
    if (appStore.state === 'down') throw new Error('The store cannot be reached');
    return call(...args);
  };

export const nativeStore = {
  manageUrl: 'https://store.example/subscriptions',
  getProducts: reach((subscriptions, oneTime) =>
    [...oneTime, ...subscriptions].map((id, index) => ({ id, price: `${index + 1},99 €` })),
  ),
  purchase: reach((productId) => {
    if (appStore.result instanceof Error) throw appStore.result;
    // As StoreKit does, it hands back an ended transaction that is unfinished, and shows no payment sheet.
    if (appStore.purchases.some(({ state, finished }) => state === 'ended' && !finished)) return 'purchased';
    if (appStore.result !== 'cancelled') {
      appStore.purchases.push(purchaseOf(productId.replace('full_access_', ''), { state: appStore.result }));
    }
    return appStore.result;
  }),
  getPurchases: reach(() => appStore.purchases),
  finish: reach((token) => {
    if (appStore.finishFails) throw new Error('Not acknowledged');
    appStore.purchases.find((purchase) => purchase.token === token).finished = true;
  }),
  sync: reach(() => undefined),
  addListener(_event, listener) {
    appStore.listener = listener;
    return { remove: () => (appStore.listener = null) };
  },
};
