export interface OperationTables {
  configValues: { name: 'catalogVersion' | 'customerCareNumber'; value: string | null };
  jobs: { name: string; dueAt: Date; leaseExpiresAt: Date };
}
