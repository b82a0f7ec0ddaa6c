export const plots = {
  add: 'Add crop plot',
} as const;
