import jsep from 'jsep';
import memoize from 'lodash/memoize.js';
import { normalizeDigits } from '../numbers';

export type FormulaErrorCode =
  | 'formula_empty'
  | 'formula_syntax'
  | 'formula_not_arithmetic'
  | 'formula_unknown_variable'
  | 'formula_invalid_result';

export class FormulaError extends Error {
  override name = 'FormulaError';

  constructor(
    readonly code: FormulaErrorCode,
    message: string,
    /** Set with `formula_unknown_variable`. */
    readonly variableName?: string,
  ) {
    super(message);
  }
}

type Variables = Record<string, number>;

const OPERATIONS = new Map<string, (left: number, right: number) => number>([
  ['+', (left, right) => left + right],
  ['-', (left, right) => left - right],
  ['*', (left, right) => left * right],
  ['/', (left, right) => left / right],
]);

/**
 * Returns the value of `formula`: numbers, `variables`, brackets and the four operators.
 * Throws `FormulaError` for anything else, and for a result that is negative or not finite.
 */
export function evaluateFormula(formula: string, variables: Variables): number {
  const result = evaluateNode(parseFormula(formula), variables);
  if (!Number.isFinite(result) || result < 0) {
    throw new FormulaError(
      'formula_invalid_result',
      `expected a result of 0 or more, received ${result}`,
    );
  }
  return result;
}

const parseFormula = memoize((formula: string): jsep.Expression => {
  const text = normalizeDigits(formula).replace(/×/g, '*').replace(/÷/g, '/').replace(/[−–]/g, '-');
  if (text === '') throw new FormulaError('formula_empty', 'the formula is empty');
  try {
    return jsep(text);
  } catch (error) {
    throw new FormulaError(
      'formula_syntax',
      error instanceof Error ? error.message : String(error),
    );
  }
});

function evaluateNode(expression: jsep.Expression, variables: Variables): number {
  // jsep types a child as the open `Expression`; without plugins it yields only core nodes.
  const node = expression as jsep.CoreExpression;
  if (node.type === 'Literal' && typeof node.value === 'number') return node.value;
  if (node.type === 'Identifier') return readVariable(node.name, variables);
  if (node.type === 'UnaryExpression' && node.operator === '-') {
    return -evaluateNode(node.argument, variables);
  }
  if (node.type === 'BinaryExpression') {
    const operation = OPERATIONS.get(node.operator);
    if (operation) {
      return operation(evaluateNode(node.left, variables), evaluateNode(node.right, variables));
    }
  }
  throw new FormulaError(
    'formula_not_arithmetic',
    'expected only numbers, variables, brackets and + - * /',
  );
}

function readVariable(name: string, variables: Variables): number {
  const entry = Object.entries(variables).find(([key]) => key.toLowerCase() === name.toLowerCase());
  if (entry === undefined) {
    throw new FormulaError('formula_unknown_variable', `unknown variable "${name}"`, name);
  }
  return entry[1];
}
