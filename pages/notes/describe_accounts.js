/** "Harbor Bank" or "Harbor Bank +2", for a note summary. */
export function describeAccounts({ accountName, accountCount }) {
    return accountCount > 1 ? `${accountName} +${accountCount - 1}` : accountName;
}
