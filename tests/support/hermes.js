/** Takes away what Node has and Hermes lacks, so code that leans on it fails here as on a phone. */
const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;

class HermesNumberFormat {
  constructor(locale, { notation: _notation, signDisplay: _signDisplay, ...options } = {}) {
    this.inner = new NumberFormat(locale, options);
  }

  format(value) {
    if (typeof value === 'bigint') throw new TypeError('Cannot convert BigInt to number');
    return this.inner.format(Number(value));
  }

  resolvedOptions() {
    return this.inner.resolvedOptions();
  }
}

globalThis.Intl = { Collator, DateTimeFormat, NumberFormat: HermesNumberFormat, getCanonicalLocales };
Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });
delete Array.prototype.toSorted;
