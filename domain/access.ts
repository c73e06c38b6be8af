/** What a tier may do. Every free-tier limit is decided here. */
export interface Access {
  full: boolean;
  activeAccounts: number;
  visibleSnapshots: number;
  charts: boolean;
  compare: boolean;
  reminders: boolean;
}

export const FREE: Access = {
  full: false,
  activeAccounts: 5,
  visibleSnapshots: 3,
  charts: false,
  compare: false,
  reminders: false,
};

const FULL: Access = {
  full: true,
  activeAccounts: Infinity,
  visibleSnapshots: Infinity,
  charts: true,
  compare: true,
  reminders: true,
};

export const accessFor = (fullAccess: boolean): Access => (fullAccess ? FULL : FREE);

/** After a lapse every account stays; only growing past the limit is refused. */
export const allowsActiveAccounts = (access: Access, before: number, after: number): boolean =>
  after <= before || after <= access.activeAccounts;
