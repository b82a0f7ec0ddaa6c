import type { FullResult, Reporter, TestCase, TestResult } from '@playwright/test/reporter';

/**
 * A test reports a defect as an annotation of this type and goes on. A failed test would restart
 * its worker, which then loads the demo again.
 */
export const FINDING_TYPE = 'finding';

/** Prints the findings of each screen, and fails a run that has any. */
export default class FindingsReporter implements Reporter {
  private findingCount = 0;

  onTestEnd({ title }: TestCase, { annotations }: TestResult): void {
    for (const { description } of annotations.filter(({ type }) => type === FINDING_TYPE)) {
      console.log(`FINDING ${title}: ${description}`);
      this.findingCount++;
    }
  }

  onEnd({ status }: FullResult): Promise<Pick<FullResult, 'status'>> {
    console.log(`  ${this.findingCount} findings`);
    return Promise.resolve({ status: this.findingCount > 0 ? 'failed' : status });
  }
}
