import { SqliteQueryCompiler } from 'kysely';

export class MysqlCompatibleCompiler extends SqliteQueryCompiler {
  /** Expands an array parameter as mysql2 does: to a list, in which an array is a row. */
  protected override appendValue(parameter: unknown): void {
    if (!Array.isArray(parameter)) return super.appendValue(parameter);
    for (const [index, item] of parameter.entries()) {
      const isRow = Array.isArray(item);
      if (index > 0) this.append(', ');
      if (isRow) this.append('(');
      this.appendValue(item);
      if (isRow) this.append(')');
    }
  }
}
