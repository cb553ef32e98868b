export const calendarCopy = {
  within: "Within the limit",
  over: "Over the limit",
  noSpend: "No-spend day",
  bill: "Fixed bill",
  cellKey: "Each day shows what you spent, then its limit in grey.",
  projectedLimit: "Projected limit",
  bills: "Fixed bills",
  difference: "Difference",
  underBy: (amount: string) => `${amount} under`,
  noLimit: "No limit",
  outside: "This day is outside your periods.",
};
