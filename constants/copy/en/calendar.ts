export const calendarCopy = {
  within: "Within the limit",
  over: "Over the limit",
  noSpend: "No-spend day",
  bill: "Fixed bill",
  cellKey: "Each day shows what you spent, then its limit in grey.",
  projectedLimit: "Projected limit",
  addFor: (date: string) => `Add for ${date}`,
  difference: "Difference",
  underBy: (amount: string) => `${amount} under`,
  noLimit: "No limit",
  outside: "There are no records for this day.",
};
