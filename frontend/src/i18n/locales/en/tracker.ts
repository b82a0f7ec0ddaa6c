export const inputUnits = {
  L: 'litres',
  kg: 'kg',
  g: 'grams',
  ml: 'ml',
  bag: 'bags',
  quintal: 'quintals',
  hour: 'hours',
} as const;

export const inputQuantities = {
  L_one: '{{count, number}} litre',
  L_other: '{{count, number}} litres',
  kg_one: '{{count, number}} kg',
  kg_other: '{{count, number}} kg',
  g_one: '{{count, number}} gram',
  g_other: '{{count, number}} grams',
  ml_one: '{{count, number}} ml',
  ml_other: '{{count, number}} ml',
  bag_one: '{{count, number}} bag',
  bag_other: '{{count, number}} bags',
  quintal_one: '{{count, number}} quintal',
  quintal_other: '{{count, number}} quintals',
  hour_one: '{{count, number}} hour',
  hour_other: '{{count, number}} hours',
} as const;

export const tracker = {
  activities: 'Activities',
  summary: 'Summary',
  year: 'Year',
  allYears: 'All years',
  allTypes: 'All work',
  entryCount_one: '{{count, number}} entry',
  entryCount_other: '{{count, number}} entries',
  emptyTitle: 'Nothing written yet',
  emptyMessage: 'Write down each job and its cost. You will see what each crop costs you.',
  noMatches: 'No such entry',
  clearFilters: 'Show all entries',
  export: 'Share as a spreadsheet',
} as const;

export const spending = {
  total: 'Total spent',
  totalInYear: 'Total spent in {{year}}',
  topCrop: '{{crop}} cost the most: {{share}}',
  groupedBy: 'Spending by',
  wholeSeasons: 'Each season shows its full cost, even if part was in another year.',
  byType: 'Where the money went',
  perAcre: 'Cost per acre',
  empty: 'No expenses yet',
} as const;

export const activity = {
  add: 'Add work or expense',
  edit: 'Edit entry',
  type: 'Work',
  cost: 'Cost (₹)',
  quantity: 'Quantity',
  unit: 'Unit',
  notes: 'Notes',
  optional: 'Optional',
  lastPicking: 'Is this the last picking?',
  morePickings: 'No, more to pick',
  noMorePickings: 'Yes, the last',
  completesDoseTask: 'Saving marks the due fertiliser task as done.',
  hoursWithoutFlow: 'The pump flow is not known, so this counts as one full watering.',
  plotReopened: 'The plot is open again.',
  closesPlot: 'Saving closes this plot, and its alerts stop. You can reopen it in the Calendar.',
  save: 'Save entry',
  delete: 'Delete entry',
  deleteTitle: 'Delete this entry?',
  deleteMessage: 'It will no longer count in your totals. You cannot undo this.',
} as const;
